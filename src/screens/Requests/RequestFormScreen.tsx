import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/shared/EmptyState';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { isHaulingOn } from '@/domain/fleets';
import { useFleetLinks } from '@/hooks/useFleets';
import { useFormat } from '@/hooks/useFormat';
import { useOpenProjectScreen } from '@/hooks/useProjectNavigation';
import { useProject } from '@/hooks/useProjects';
import { useRequest } from '@/hooks/useRequests';
import { useHasRole } from '@/hooks/useSession';
import type { Schemas } from '@/services/api/client';

import { RequestForm } from './components/RequestForm';

type Props = StaticScreenProps<{ projectId: string; repeatedRequestId?: string }>;

const OBSTACLE_ICONS = { closed: Lock, noSites: MapPin, noFleets: Truck };

/** Says why the project cannot take a request yet, and where to fix that. */
function Obstacle({ name, projectId }: { name: keyof typeof OBSTACLE_ICONS; projectId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openProjectScreen = useOpenProjectScreen();
  const isManager = useHasRole('manager');
  const actions = {
    closed: undefined,
    noSites: {
      label: t('dispatch.form.noSites.action'),
      onPress: () => navigation.navigate('ProjectForm', { projectId }),
    },
    noFleets: {
      label: t('dispatch.form.noFleets.action'),
      onPress: () => openProjectScreen('ProjectFleets', projectId),
    },
  };

  return (
    <EmptyState
      icon={OBSTACLE_ICONS[name]}
      title={t(`dispatch.form.${name}.title`)}
      message={t(`dispatch.form.${name}.message`)}
      action={isManager ? actions[name] : undefined}
    />
  );
}

export function RequestFormScreen({ route }: Props) {
  const { projectId, repeatedRequestId } = route.params;
  const { t } = useTranslation();
  const { formatRate } = useFormat();
  const projectQuery = useProject(projectId);
  const linksQuery = useFleetLinks(projectId);
  const repeatedQuery = useRequest(repeatedRequestId);
  const project = projectQuery.data;

  function renderScreen(content: ReactNode) {
    return (
      <Screen title={t('dispatch.form.title')} subtitle={project?.name}>
        {content}
      </Screen>
    );
  }

  if (!project || !linksQuery.data || (repeatedRequestId && !repeatedQuery.data)) {
    const queries = [projectQuery, linksQuery, ...(repeatedRequestId ? [repeatedQuery] : [])];
    const query = {
      data: undefined,
      error: queries.find(({ error }) => error)?.error,
      refetch: () => Promise.all(queries.map(({ refetch }) => refetch())),
    };
    return renderScreen(<QueryView query={query}>{() => null}</QueryView>);
  }

  const listSiteOptions = (siteType: Schemas['SiteType']) =>
    project.sites
      .filter(({ type }) => type === siteType)
      .map(({ id, name }) => ({ value: id, label: name }));
  const fleets = linksQuery.data.flatMap((link) => {
    if (!link.fleetCompanyId || !isHaulingOn(link, projectId)) return [];
    const rate = link.projects.find(({ id }) => id === projectId)?.rate;
    const description = rate ? formatRate(rate) : t('dispatch.noRate');
    return { value: link.fleetCompanyId, label: link.companyName, description };
  });
  const options = { load: listSiteOptions('load'), dump: listSiteOptions('dump'), fleets };

  if (project.status === 'closed') {
    return renderScreen(<Obstacle name="closed" projectId={projectId} />);
  }
  if (options.load.length === 0 || options.dump.length === 0) {
    return renderScreen(<Obstacle name="noSites" projectId={projectId} />);
  }
  if (fleets.length === 0) return renderScreen(<Obstacle name="noFleets" projectId={projectId} />);
  return <RequestForm project={project} options={options} repeated={repeatedQuery.data} />;
}
