import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useProjects } from '@/hooks/useProjects';

import { TruckMapView } from './components/TruckMapView';

export function FleetMapScreen() {
  const { t } = useTranslation();
  const { data: projects, isPending } = useProjects();
  const sites = useMemo(
    () => projects?.filter(({ status }) => status === 'active').flatMap((project) => project.sites),
    [projects],
  );

  return (
    <TruckMapView
      projectId={undefined}
      title={t('map.fleetTitle')}
      isTopLevel
      sites={sites}
      areSitesLoading={isPending}
    />
  );
}
