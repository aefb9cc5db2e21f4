import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { parseTruckFilter } from '@/domain/truckFilter';
import { useProject } from '@/hooks/useProjects';
import { useHasRole } from '@/hooks/useSession';

import { TruckMapView } from './components/TruckMapView';

type LiveMapScreenProps = StaticScreenProps<{
  projectId: string;
  /** A displayed status, or `waiting`. */
  status?: string;
  truckId?: string;
}>;

export function LiveMapScreen({ route }: LiveMapScreenProps) {
  const { projectId, status, truckId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: project, isPending } = useProject(projectId);
  const canRequestTrucks = useHasRole('manager', 'superintendent') && project?.status === 'active';

  return (
    <TruckMapView
      key={`${projectId} ${status} ${truckId}`}
      projectId={projectId}
      title={project?.name ?? t('map.title')}
      sites={project?.sites}
      areSitesLoading={isPending}
      initialFilter={parseTruckFilter(status)}
      initialTruckId={truckId}
      onRequestTrucks={
        canRequestTrucks ? () => navigation.navigate('RequestForm', { projectId }) : undefined
      }
    />
  );
}
