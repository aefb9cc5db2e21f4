import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/shared/ErrorState';
import { getVisibleData, QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { Skeleton } from '@/components/shared/Skeleton';
import { useProject } from '@/hooks/useProjects';
import { useHasRole } from '@/hooks/useSession';
import { ApiError } from '@/services/api/errors';

import { ProjectForm } from './components/ProjectForm';

function StoredProjectForm({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const query = useProject(projectId);
  const project = getVisibleData(query);

  // A form that started from cached values would save them over later changes.
  if (project && query.isFetchedAfterMount) return <ProjectForm project={project} />;
  return (
    <Screen title={t('projects.form.editTitle')}>
      <QueryView query={query}>{() => <Skeleton />}</QueryView>
    </Screen>
  );
}

export function ProjectFormScreen({
  route,
}: StaticScreenProps<{ projectId?: string } | undefined>) {
  const { t } = useTranslation();
  const isManager = useHasRole('manager');
  const projectId = route.params?.projectId;

  if (!isManager) {
    return (
      <Screen title={t('projects.project')}>
        <ErrorState error={new ApiError(403)} onRetry={() => {}} />
      </Screen>
    );
  }
  return projectId ? <StoredProjectForm projectId={projectId} /> : <ProjectForm />;
}
