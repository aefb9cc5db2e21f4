import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { Button } from '@/components/shared/Button';
import { Sheet } from '@/components/shared/Sheet';
import { EMAIL_INPUT_PROPS, FormTextField } from '@/components/shared/TextField';
import { fleetInviteSchema } from '@/domain/fleets';
import { useApi } from '@/hooks/useRuntime';
import { useSave } from '@/hooks/useSave';
import { getData, type Schemas } from '@/services/api/client';

import { FleetCodeSheet } from './FleetCodeSheet';

interface InviteAgainSheetProps {
  link: Schemas['FleetLinkOut'];
  onClose: () => void;
}

/** Sends a new code, to a corrected email or to a fleet that was removed. */
export function InviteAgainSheet({ link, onClose }: InviteAgainSheetProps) {
  const { t } = useTranslation();
  const api = useApi();
  const [invitedLink, setInvitedLink] = useState<Schemas['FleetLinkOut']>();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.pick(fleetInviteSchema, { dispatcherEmail: true })),
    defaultValues: { dispatcherEmail: link.invite?.email ?? '' },
  });
  const { save, isSaving } = useSave({
    request: (body: Schemas['FleetInviteCreate']) =>
      getData(
        api.POST('/fleet-links/{link_id}/invite', { params: { path: { link_id: link.id } }, body }),
      ),
    onSuccess: (savedLink) => setInvitedLink(savedLink),
  });

  if (invitedLink) return <FleetCodeSheet link={invitedLink} onClose={onClose} />;
  return (
    <Sheet
      title={t('fleets.invite.again')}
      subtitle={link.companyName}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="dispatcherEmail"
        label={t('fleets.invite.email')}
        hint={t('fleets.invite.againHint')}
        {...EMAIL_INPUT_PROPS}
      />
      <Button
        label={t('fleets.invite.send')}
        isLoading={isSaving}
        onPress={handleSubmit((body) => save(body))}
      />
    </Sheet>
  );
}
