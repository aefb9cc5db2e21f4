import { useIsFocused, useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/shared/Chip';
import { EmptyState } from '@/components/shared/EmptyState';
import { IconButton } from '@/components/shared/IconButton';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { SearchField } from '@/components/shared/TextField';
import { useLiveProjects } from '@/hooks/useProjects';
import { useHasRole, useUser } from '@/hooks/useSession';
import type { Schemas } from '@/services/api/client';
import { touchTarget } from '@/theme/theme';

import { ProjectCard } from './components/ProjectCard';

const STATUSES = ['active', 'closed'] as const;
const MIN_PROJECT_COUNT_FOR_SEARCH = 8;

function ProjectList({ projects }: { projects: Schemas['ProjectSummaryOut'][] }) {
  const { t } = useTranslation();
  const [status, setStatus] = useState<Schemas['ProjectStatus']>('active');
  const [searchText, setSearchText] = useState('');
  const matches = projects.filter(({ name, jobNumber }) =>
    `${name} ${jobNumber}`.toLowerCase().includes(searchText.trim().toLowerCase()),
  );
  const filterMatches = (value: string) => matches.filter((project) => project.status === value);

  return (
    <>
      {projects.length >= MIN_PROJECT_COUNT_FOR_SEARCH && (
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
      {filterMatches(status).map((project) => (
        <ProjectCard key={project.id} project={project} />
      ))}
      {filterMatches(status).length === 0 && (
        <EmptyState
          icon={status === 'active' ? HardHat : Archive}
          title={t(`projects.list.none.${status}.title`)}
          message={t(searchText ? 'common.noMatches' : `projects.list.none.${status}.message`)}
        />
      )}
    </>
  );
}

export function ProjectsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { company } = useUser();
  const isManager = useHasRole('manager');
  const query = useLiveProjects(useIsFocused());
  const createAction = {
    label: t('projects.create'),
    icon: Plus,
    onPress: () => navigation.navigate('ProjectForm'),
  };

  return (
    <Screen
      isTopLevel
      title={t('common.tabs.projects')}
      subtitle={company.name}
      onRefresh={query.refetch}
      actions={
        isManager && (
          <IconButton
            {...createAction}
            label={t('projects.form.newTitle')}
            variant="primary"
            size={touchTarget.regular}
          />
        )
      }
    >
      <QueryView query={query}>
        {(projects) =>
          projects.length > 0 ? (
            <ProjectList projects={projects} />
          ) : (
            <EmptyState
              title={t(isManager ? 'projects.list.firstTitle' : 'projects.list.unassignedTitle')}
              message={t(
                isManager ? 'projects.list.firstMessage' : 'projects.list.unassignedMessage',
              )}
              action={isManager ? createAction : undefined}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
