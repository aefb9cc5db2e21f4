import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { getVisibleData } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { SearchField } from '@/components/shared/TextField';
import { getDeviceTimeZone } from '@/domain/dates';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useProjects } from '@/hooks/useProjects';
import { useProjectRooms } from '@/hooks/useRealtime';
import { useHasRole, useSession, useUser } from '@/hooks/useSession';
import { useTicketCounts } from '@/hooks/useTickets';

import {
  getViewStates,
  toTicketFilters,
  type FilterSelection,
  type TicketView,
} from '../ticketQuery';
import { ActiveFilters } from './ActiveFilters';
import { BulkApprovalSheet } from './BulkApprovalSheet';
import { FilterSheet } from './FilterSheet';
import { NoTickets } from './NoTickets';
import { TicketDayList } from './TicketDayList';
import { ViewChips } from './ViewChips';

interface TicketBrowserProps {
  /** Without it, the tickets of every visible project are listed. */
  projectId?: string;
  isTopLevel?: boolean;
  initialView: TicketView;
  initialSelection: FilterSelection;
}

export function TicketBrowser({ projectId, isTopLevel, ...initial }: TicketBrowserProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const isReviewer = useHasRole('manager', 'superintendent');
  const isDriving = useSession((state) => state.isDriverMode);
  const [view, setView] = useState(initial.initialView);
  const [selection, setSelection] = useState(initial.initialSelection);
  // Null while the search field is hidden.
  const [searchText, setSearchText] = useState<string | null>(null);
  const [openSheet, setOpenSheet] = useState<'filters' | 'bulkApproval' | null>(null);

  const projects = useProjects({ enabled: !isDriving }).data ?? [];
  const project = projects.find(({ id }) => id === projectId);
  useProjectRooms(projectId ? [projectId] : projects.map(({ id }) => id));

  // A number is searched in every state and under no filter, so that the ticket is always found.
  const search = useDebouncedValue(searchText?.trim() ?? '');
  const scope = { projectId, driverId: isDriving ? user.id : undefined };
  const filters = { ...scope, ...(search ? { search } : toTicketFilters(selection)) };
  const counts = getVisibleData(useTicketCounts(filters));
  const verifiedCount = isReviewer && view === 'submitted' && !search ? (counts?.verified ?? 0) : 0;

  function showAllTickets(): void {
    setView('all');
    setSelection({});
    setSearchText(null);
  }

  const actions = (
    <>
      <IconButton
        icon={searchText === null ? Search : X}
        label={t(searchText === null ? 'common.search' : 'common.close')}
        onPress={() => setSearchText(searchText === null ? '' : null)}
      />
      <IconButton
        icon={SlidersHorizontal}
        label={t('tickets.list.filters')}
        onPress={() => setOpenSheet('filters')}
      />
      {!isDriving && (
        <IconButton
          icon={Plus}
          label={t('tickets.form.enterTitle')}
          onPress={() => navigation.navigate('OfficeEntry', { projectId })}
        />
      )}
    </>
  );

  const toolbar = (
    <>
      {searchText !== null && (
        <SearchField
          autoFocus
          isOnBackdrop
          maxLength={40}
          placeholder={t('tickets.list.searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {!search && <ViewChips view={view} counts={counts} onChange={setView} />}
      {!search && (
        <ActiveFilters projectId={projectId} selection={selection} onChange={setSelection} />
      )}
    </>
  );

  return (
    <Screen
      isTopLevel={isTopLevel}
      isScrollable={false}
      title={t('tickets.title')}
      subtitle={projectId ? project?.name : user.company.name}
      actions={actions}
      toolbar={toolbar}
      footer={
        verifiedCount > 0 && (
          <Button
            fill
            icon={CheckCheck}
            label={t('tickets.bulk.approve', { count: verifiedCount })}
            onPress={() => setOpenSheet('bulkApproval')}
          />
        )
      }
    >
      <TicketDayList
        filters={{ ...filters, state: search ? undefined : getViewStates(view) }}
        empty={
          <NoTickets
            view={view}
            counts={counts}
            isFiltered={!!search || Object.values(selection).some(Boolean)}
            onShowAll={showAllTickets}
          />
        }
      />
      {openSheet === 'filters' && (
        <FilterSheet
          projectId={projectId}
          timeZone={project?.timeZone ?? getDeviceTimeZone()}
          selection={selection}
          onChange={setSelection}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'bulkApproval' && (
        <BulkApprovalSheet filters={filters} onClose={() => setOpenSheet(null)} />
      )}
    </Screen>
  );
}
