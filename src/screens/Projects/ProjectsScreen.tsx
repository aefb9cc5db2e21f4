import { useIsFocused, useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/shared/Chip';
import { EmptyState } from '@/components/shared/EmptyState';
import { IconButton } from '@/components/shared/IconButton';
import { PagedList } from '@/components/shared/PagedList';
import { getVisibleData } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { SearchField } from '@/components/shared/TextField';
import { matchesSearch } from '@/domain/search';
import { useLiveProjects } from '@/hooks/useProjects';
import { useHasRole, useUser } from '@/hooks/useSession';
import type { Schemas } from '@/services/api/client';
import { touchTarget } from '@/theme/theme';

import { ProjectCard } from './components/ProjectCard';

const STATUSES = ['active', 'closed'] as const;
const MIN_PROJECT_COUNT_FOR_SEARCH = 8;

type Status = Schemas['ProjectStatus'];

function useCreateAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t('projects.create'),
    icon: Plus,
    onPress: () => navigation.navigate('ProjectForm'),
  };
}

function NoProjects() {
  const { t } = useTranslation();
  const createAction = useCreateAction();
  return useHasRole('manager') ? (
    <EmptyState
      title={t('projects.list.firstTitle')}
      message={t('projects.list.firstMessage')}
      action={createAction}
    />
  ) : (
    <EmptyState
      title={t('projects.list.unassignedTitle')}
      message={t('projects.list.unassignedMessage')}
    />
  );
}

function NoMatches({ status, isSearching }: { status: Status; isSearching: boolean }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={status === 'active' ? HardHat : Archive}
      title={t(`projects.list.none.${status}.title`)}
      message={t(isSearching ? 'common.noMatches' : `projects.list.none.${status}.message`)}
    />
  );
}

export function ProjectsScreen() {
  const { t } = useTranslation();
  const { company, role } = useUser();
  const createAction = useCreateAction();
  const query = useLiveProjects(useIsFocused());
  const [status, setStatus] = useState<Status>('active');
  const [searchText, setSearchText] = useState('');

  const projects = getVisibleData(query) ?? [];
  const matches = projects.filter(({ name, jobNumber }) =>
    matchesSearch(searchText, name, jobNumber),
  );
  const filterMatches = (value: Status) => matches.filter((project) => project.status === value);

  const toolbar = (
    <>
      {(projects.length >= MIN_PROJECT_COUNT_FOR_SEARCH || searchText !== '') && (
        <SearchField
          isOnBackdrop
          placeholder={t('projects.list.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <ChipRow>
        {STATUSES.map((value) => (
          <Chip
            key={value}
            label={t(`projects.list.filter.${value}`)}
            count={filterMatches(value).length}
            isSelected={value === status}
            onPress={() => setStatus(value)}
          />
        ))}
      </ChipRow>
    </>
  );

  return (
    <Screen
      isTopLevel
      isScrollable={false}
      title={t('common.tabs.projects')}
      subtitle={company.name}
      toolbar={projects.length > 0 && toolbar}
      actions={
        role === 'manager' && (
          <IconButton
            {...createAction}
            label={t('projects.form.newTitle')}
            variant="primary"
            size={touchTarget.regular}
          />
        )
      }
    >
      <PagedList
        query={query}
        items={filterMatches(status)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ProjectCard project={item} />}
        empty={
          projects.length > 0 ? (
            <NoMatches status={status} isSearching={searchText !== ''} />
          ) : (
            <NoProjects />
          )
        }
      />
    </Screen>
  );
}
