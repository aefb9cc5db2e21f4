import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { ListCard } from '@/components/shared/Card';
import { SectionTitle } from '@/components/shared/Details';
import { ListRow } from '@/components/shared/ListRow';
import { useFleetLinks, useSaveFleetProjects } from '@/hooks/useFleets';
import type { Schemas } from '@/services/api/client';

function OtherFleetRow({ link, projectId }: { link: Schemas['FleetLinkOut']; projectId: string }) {
  const { t } = useTranslation();
  const { save, isSaving } = useSaveFleetProjects(link.id);
  return (
    <ListRow
      icon={Truck}
      tone="neutral"
      title={link.companyName}
      trailing={
        <Button
          size="small"
          variant="tinted"
          label={t('fleets.list.add')}
          isLoading={isSaving}
          onPress={() => save([...link.projectIds, projectId])}
        />
      }
    />
  );
}

/** The company's fleets that are not on the project, which need no new invite to join it. */
export function OtherFleets({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const links = (useFleetLinks().data ?? []).filter(
    ({ status, projectIds }) => status !== 'removed' && !projectIds.includes(projectId),
  );

  if (links.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('fleets.list.others')} />
      <ListCard>
        {links.map((link) => (
          <OtherFleetRow key={link.id} link={link} projectId={projectId} />
        ))}
      </ListCard>
    </>
  );
}
