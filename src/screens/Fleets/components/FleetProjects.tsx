import Banknote from 'lucide-react-native/icons/banknote';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { ListCard } from '@/components/shared/Card';
import { SectionTitle } from '@/components/shared/Details';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { Sheet } from '@/components/shared/Sheet';
import { useSaveFleetProjects } from '@/hooks/useFleets';
import { useFormat } from '@/hooks/useFormat';
import { useHasRole } from '@/hooks/useSession';
import { joinDetails } from '@/i18n/formatter';
import type { Schemas } from '@/services/api/client';

import { ProjectCheckList } from './ProjectCheckList';
import { RateSheet } from './RateSheet';

interface LinkProps {
  link: Schemas['FleetLinkOut'];
}

function ProjectsSheet({ link, onClose }: LinkProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const [projectIds, setProjectIds] = useState(link.projectIds);
  const { save, isSaving } = useSaveFleetProjects(link.id, onClose);
  const isWithdrawing =
    link.status === 'active' && link.projectIds.some((id) => !projectIds.includes(id));

  return (
    <Sheet title={t('fleets.projects.change')} subtitle={link.companyName} onClose={onClose}>
      <ProjectCheckList values={projectIds} onChange={setProjectIds} />
      {isWithdrawing && <Notice message={t('fleets.projects.withdrawalWarning')} />}
      <Button label={t('common.save')} isLoading={isSaving} onPress={() => save(projectIds)} />
    </Sheet>
  );
}

/** The fleet's projects. Once the fleet has joined, each opens its rate. */
export function FleetProjects({ link }: LinkProps) {
  const { fleetCompanyId } = link;
  const { t } = useTranslation();
  const { formatRate } = useFormat();
  const isManager = useHasRole('manager');
  const [isChanging, setIsChanging] = useState(false);
  const [ratedProject, setRatedProject] = useState<Schemas['FleetProjectOut'] | null>(null);

  return (
    <>
      <SectionTitle title={t('fleets.projects.title')} />
      <ListCard>
        {link.projects.map((project) => (
          <ListRow
            key={project.id}
            icon={Banknote}
            tone={project.rate ? 'success' : 'warning'}
            title={project.name}
            subtitle={joinDetails(
              project.rate
                ? formatRate(project.rate)
                : t(fleetCompanyId ? 'fleets.rate.none' : 'fleets.rate.afterJoining'),
              project.status === 'closed' && t('fleets.projects.closed'),
              !link.projectIds.includes(project.id) && t('fleets.projects.former'),
            )}
            onPress={fleetCompanyId ? () => setRatedProject(project) : undefined}
          />
        ))}
        {link.projects.length === 0 && (
          <ListRow icon={HardHat} tone="neutral" title={t('fleets.projects.none')} />
        )}
        {isManager && (
          <ListRow
            icon={Pencil}
            title={t('fleets.projects.change')}
            onPress={() => setIsChanging(true)}
          />
        )}
      </ListCard>
      {isChanging && <ProjectsSheet link={link} onClose={() => setIsChanging(false)} />}
      {ratedProject && fleetCompanyId && (
        <RateSheet
          project={ratedProject}
          fleetCompanyId={fleetCompanyId}
          onClose={() => setRatedProject(null)}
        />
      )}
    </>
  );
}
