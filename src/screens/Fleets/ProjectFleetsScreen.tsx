import type { StaticScreenProps } from '@react-navigation/native';

import { useProject } from '@/hooks/useProjects';

import { FleetListScreen } from './components/FleetListScreen';

export function ProjectFleetsScreen({ route }: StaticScreenProps<{ projectId: string }>) {
  const { projectId } = route.params;
  return <FleetListScreen projectId={projectId} subtitle={useProject(projectId).data?.name} />;
}
