import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/shared/IconButton';
import { Screen } from '@/components/shared/Screen';
import { useProject } from '@/hooks/useProjects';
import { useRequests } from '@/hooks/useRequests';

import { EmptyRequests } from './components/EmptyRequests';
import { FleetAnswerLines } from './components/FleetAnswers';
import { RequestList } from './components/RequestList';
import { ViewChips } from './components/ViewChips';

const VIEWS = ['upcoming', 'past'] as const;

export function ProjectRequestsScreen({ route }: StaticScreenProps<{ projectId: string }>) {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const project = useProject(projectId).data;
  const [view, setView] = useState<(typeof VIEWS)[number]>('upcoming');
  const query = useRequests(view, projectId);
  const canRequest = project?.status === 'active';
  const openForm = {
    icon: Plus,
    label: t('dispatch.form.title'),
    onPress: () => navigation.navigate('RequestForm', { projectId }),
  };
  const emptyAction = canRequest && view === 'upcoming' ? openForm : undefined;

  return (
    <Screen
      isScrollable={false}
      title={t('dispatch.title')}
      subtitle={project?.name}
      actions={canRequest && <IconButton variant="primary" {...openForm} />}
      toolbar={<ViewChips views={VIEWS} value={view} projectId={projectId} onChange={setView} />}
    >
      <RequestList
        key={view}
        query={query}
        empty={<EmptyRequests view={view} action={emptyAction} />}
        renderFooter={({ fleets }) => <FleetAnswerLines fleets={fleets} />}
      />
    </Screen>
  );
}
