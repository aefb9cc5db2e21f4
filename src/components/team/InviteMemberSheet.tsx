import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { Button } from '@/components/shared/Button';
import { DividedRows } from '@/components/shared/Card';
import { Field } from '@/components/shared/Field';
import { Notice } from '@/components/shared/Notice';
import { OptionRow } from '@/components/shared/OptionRow';
import { Sheet } from '@/components/shared/Sheet';
import { EMAIL_INPUT_PROPS, FormTextField } from '@/components/shared/TextField';
import { INVITABLE_ROLES } from '@/domain/accounts';
import { emailSchema } from '@/domain/fieldSchemas';
import { useApi } from '@/hooks/useRuntime';
import { useSave } from '@/hooks/useSave';
import { useUser } from '@/hooks/useSession';
import { describeError } from '@/i18n/describeError';
import { getData, type Schemas } from '@/services/api/client';
import { hasErrorCode } from '@/services/api/errors';

import { InviteCodeSheet } from './InviteCodeSheet';

/** Invites a colleague, then shows the code to share. */
export function InviteMemberSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const api = useApi();
  const roles = INVITABLE_ROLES[useUser().company.kind];
  const [role, setRole] = useState<Schemas['Role']>(roles[0]);
  const [invite, setInvite] = useState<Schemas['CreatedInviteOut']>();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(z.object({ email: emailSchema })),
    defaultValues: { email: '' },
  });
  const { save, isSaving } = useSave({
    request: (body: Schemas['InviteCreate']) => getData(api.POST('/invites', { body })),
    onSuccess: (createdInvite) => setInvite(createdInvite),
    onError(error) {
      if (!hasErrorCode(error, 'already_member')) return false;
      setError('email', { message: describeError(error) });
      return true;
    },
  });
  const submit = handleSubmit(({ email }) => save({ email, role }));

  if (invite) {
    const title = t(`settings.invite.${invite.isMailSent ? 'sentTitle' : 'unsentTitle'}`);
    return (
      <InviteCodeSheet invite={invite} title={title} onClose={onClose}>
        {!invite.isMailSent && <Notice message={t('settings.invite.mailFailed')} />}
      </InviteCodeSheet>
    );
  }
  return (
    <Sheet
      title={t('settings.invite.action')}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        icon={Mail}
        autoComplete="off"
        label={t('settings.invite.email')}
        hint={t('settings.invite.emailHint')}
        placeholder={t('auth.email.placeholder')}
      />
      <Field label={t('settings.invite.role')}>
        <DividedRows>
          {roles.map((option) => (
            <OptionRow
              key={option}
              role="radio"
              label={t(`common.role.${option}`)}
              description={t(`settings.team.roleDescription.${option}`)}
              isChecked={option === role}
              onPress={() => setRole(option)}
            />
          ))}
        </DividedRows>
      </Field>
      <Button
        icon={Send}
        label={t('settings.invite.submit')}
        isLoading={isSaving}
        onPress={submit}
      />
    </Sheet>
  );
}
