import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Sheet } from '@/components/shared/Sheet';
import { EMAIL_INPUT_PROPS, FormTextField } from '@/components/shared/TextField';
import { MAX_NAME_LENGTH } from '@/domain/fieldSchemas';
import { fleetInviteSchema } from '@/domain/fleets';
import { useClientId } from '@/hooks/useClientId';
import { useProjects } from '@/hooks/useProjects';
import { useApi } from '@/hooks/useRuntime';
import { useSave } from '@/hooks/useSave';
import { getData, type Schemas } from '@/services/api/client';

import { FleetCodeSheet } from './FleetCodeSheet';
import { ProjectCheckList } from './ProjectCheckList';

interface InviteFleetSheetProps {
  /** The project that is checked at first. Without it, a company's only active project is. */
  projectId?: string;
  onClose: () => void;
}

export function InviteFleetSheet({ projectId, onClose }: InviteFleetSheetProps) {
  const { t } = useTranslation();
  const api = useApi();
  const id = useClientId();
  const [invitedLink, setInvitedLink] = useState<Schemas['FleetLinkOut']>();
  const [checkedIds, setCheckedIds] = useState(projectId ? [projectId] : undefined);
  const activeProjects = useProjects().data?.filter(({ status }) => status === 'active');
  const projectIds =
    checkedIds ?? (activeProjects?.length === 1 ? activeProjects.map((project) => project.id) : []);

  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(fleetInviteSchema),
    defaultValues: { companyName: '', dispatcherEmail: '' },
  });
  const { save, isSaving } = useSave({
    request: (body: Schemas['FleetLinkCreate']) => getData(api.POST('/fleet-links', { body })),
    onSuccess: (link) => setInvitedLink(link),
  });

  if (invitedLink) return <FleetCodeSheet link={invitedLink} onClose={onClose} />;
  return (
    <Sheet
      title={t('fleets.invite.action')}
      subtitle={t('fleets.invite.hint')}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="companyName"
        label={t('fleets.invite.companyName')}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
      />
      <FormTextField
        control={control}
        name="dispatcherEmail"
        label={t('fleets.invite.email')}
        {...EMAIL_INPUT_PROPS}
      />
      <ProjectCheckList values={projectIds} onChange={setCheckedIds} />
      <Button
        label={t('fleets.invite.send')}
        isLoading={isSaving}
        onPress={handleSubmit((values) => save({ ...values, id, projectIds }))}
      />
    </Sheet>
  );
}
