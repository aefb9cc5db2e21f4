import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Receipt from 'lucide-react-native/icons/receipt';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/shared/Chip';
import { EmptyState } from '@/components/shared/EmptyState';
import { IconButton } from '@/components/shared/IconButton';
import { PagedList } from '@/components/shared/PagedList';
import { getVisibleData } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import type { Invoice } from '@/domain/invoices';
import { useInvoices, useInvoiceTotals } from '@/hooks/useInvoices';
import { useHasRole } from '@/hooks/useSession';

import { InvoiceCard } from './InvoiceCard';
import { InvoiceTotalsCard } from './InvoiceTotalsCard';
import { NewInvoiceSheet } from './NewInvoiceSheet';

const FLEET_STATES = ['issued', 'paid', 'void'] as const;
const MANAGER_STATES = ['draft', ...FLEET_STATES] as const;

interface InvoiceBrowserProps {
  subtitle: string | undefined;
  projectId?: string;
  isTopLevel?: boolean;
}

/** The invoice list. A dispatcher gets it without drafts or actions. */
export function InvoiceBrowser({ subtitle, projectId, isTopLevel }: InvoiceBrowserProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isManager = useHasRole('manager');
  const [state, setState] = useState<Invoice['state']>();
  const [isCreating, setIsCreating] = useState(false);
  const query = useInvoices(projectId, state);
  const totalsQuery = useInvoiceTotals(projectId);
  const totals = getVisibleData(totalsQuery) ?? [];
  const createAction = {
    icon: Plus,
    label: t('invoices.list.create'),
    onPress: () => setIsCreating(true),
  };

  function countInvoices(countedState: Invoice['state']): number | undefined {
    const matches = totals.filter((total) => total.state === countedState);
    return matches.reduce((sum, { invoiceCount }) => sum + invoiceCount, 0) || undefined;
  }

  function refetchAll() {
    void totalsQuery.refetch();
    return query.refetch();
  }

  const stateChips = (
    <ChipRow>
      <Chip
        label={t('invoices.list.all')}
        isSelected={!state}
        onPress={() => setState(undefined)}
      />
      {(isManager ? MANAGER_STATES : FLEET_STATES).map((option) => (
        <Chip
          key={option}
          label={t(`invoices.state.${option}`)}
          count={countInvoices(option)}
          isSelected={option === state}
          onPress={() => setState(option)}
        />
      ))}
    </ChipRow>
  );

  const emptyState = state ? (
    <EmptyState
      icon={Receipt}
      title={t('invoices.list.noMatchTitle')}
      message={t('invoices.list.noMatchMessage')}
      action={{ label: t('invoices.list.showAll'), onPress: () => setState(undefined) }}
    />
  ) : (
    <EmptyState
      title={t('invoices.list.emptyTitle')}
      message={t(isManager ? 'invoices.list.emptyMessage' : 'invoices.list.emptyFleetMessage')}
      action={isManager ? createAction : undefined}
    />
  );

  return (
    <Screen
      title={t('invoices.title')}
      subtitle={subtitle}
      isTopLevel={isTopLevel}
      isScrollable={false}
      actions={isManager && <IconButton variant="primary" {...createAction} />}
      toolbar={(totals.length > 0 || state) && stateChips}
    >
      <PagedList
        query={{ ...query, refetch: refetchAll }}
        items={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <InvoiceCard invoice={item} />}
        header={!state && totals.length > 0 && <InvoiceTotalsCard totals={totals} />}
        empty={emptyState}
      />
      {isCreating && (
        <NewInvoiceSheet
          initialProjectId={projectId}
          onClose={() => setIsCreating(false)}
          onPreview={(scope) => {
            setIsCreating(false);
            navigation.navigate('InvoicePreview', scope);
          }}
        />
      )}
    </Screen>
  );
}
