import { zodResolver } from '@hookform/resolvers/zod';
import Building from 'lucide-react-native/icons/building';
import Truck from 'lucide-react-native/icons/truck';
import UserRound from 'lucide-react-native/icons/user-round';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { Button } from '@/components/shared/Button';
import { DividedRows } from '@/components/shared/Card';
import { Notice } from '@/components/shared/Notice';
import { OptionRow } from '@/components/shared/OptionRow';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { FormTextField } from '@/components/shared/TextField';
import {
  describeInvitedRole,
  describeInviteRefusal,
  InviteCodeField,
} from '@/components/team/InviteCodeField';
import { formatInviteCode, inviteCodeSchema, normalizeInviteCode } from '@/domain/accounts';
import { nameSchema } from '@/domain/fieldSchemas';
import { useLanguage } from '@/hooks/useLanguage';
import { useRuntime } from '@/hooks/useRuntime';
import { useSave } from '@/hooks/useSave';
import { describeError } from '@/i18n/describeError';
import { getData, type Schemas } from '@/services/api/client';
import { hasErrorCode } from '@/services/api/errors';
import { createAuthorization } from '@/store/session';

import { AuthLayout } from './AuthLayout';
import { FormerMemberDeletion } from './FormerMemberDeletion';

const signUpSchema = z.discriminatedUnion('mode', [
  z.object({ mode: z.literal('create'), name: nameSchema, companyName: nameSchema }),
  z.object({ mode: z.literal('join'), name: nameSchema, inviteCode: inviteCodeSchema }),
]);

const MODES = ['create', 'join'] as const;

interface SignUpStepProps {
  email: string;
  verification: Schemas['VerificationOut'];
  onBack: (notice?: string) => void;
}

export function SignUpStep({ email, verification, onBack }: SignUpStepProps) {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const locale = useLanguage();
  const { token, invites, isFormerMember } = verification;
  const defaultValues = {
    mode: invites.length > 0 || isFormerMember ? 'join' : 'create',
    name: '',
    companyName: '',
    inviteCode: invites[0] ? formatInviteCode(invites[0].inviteCode) : '',
  } as const;
  const { control, handleSubmit, setError, setValue } = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues,
  });
  const [mode, inviteCode] = useWatch({ control, name: ['mode', 'inviteCode'] });

  const { save, isSaving } = useSave({
    async request(body: Schemas['SignUpRequest']) {
      const options = { body, ...createAuthorization(token) };
      const reply = await getData(session.api.POST('/auth/sign-up', options));
      await session.startSession(reply.token, reply.user);
    },
    onError(error) {
      const message = describeInviteRefusal(error);
      if (message) {
        setError('inviteCode', { message });
      } else if (hasErrorCode(error, 'unauthenticated') || hasErrorCode(error, 'account_exists')) {
        onBack(describeError(error));
      } else {
        return false;
      }
      return true;
    },
  });
  const submit = handleSubmit(({ mode: _mode, ...body }) => save({ ...body, locale }));

  return (
    <AuthLayout
      title={t('auth.signUp.title')}
      subtitle={email}
      hasIllustration={false}
      onBack={onBack}
    >
      <FormTextField
        control={control}
        name="name"
        icon={UserRound}
        label={t('auth.signUp.name')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <SegmentedControl
        label={t('auth.signUp.mode')}
        options={MODES.map((value) => ({ value, label: t(`auth.signUp.${value}`) }))}
        value={mode}
        onChange={(value) => setValue('mode', value)}
      />
      {mode === 'join' && invites.length > 0 && (
        <DividedRows>
          {invites.map((invite) => (
            <OptionRow
              key={invite.inviteCode}
              role="radio"
              label={invite.companyName}
              description={describeInvitedRole(invite)}
              isChecked={invite.inviteCode === normalizeInviteCode(inviteCode)}
              onPress={() =>
                setValue('inviteCode', formatInviteCode(invite.inviteCode), {
                  shouldValidate: true,
                })
              }
            />
          ))}
        </DividedRows>
      )}
      {mode === 'join' ? (
        <InviteCodeField
          control={control}
          name="inviteCode"
          hint={invites.length === 0 ? t('auth.signUp.noInvite') : undefined}
          onSubmitEditing={() => void submit()}
        />
      ) : (
        <>
          <Notice
            tone="accent"
            icon={Truck}
            title={t('auth.signUp.haulerTitle')}
            message={t('auth.signUp.haulerMessage')}
          />
          <FormTextField
            control={control}
            name="companyName"
            icon={Building}
            label={t('auth.signUp.companyName')}
            hint={t('auth.signUp.companyHint')}
            autoComplete="organization"
            autoCapitalize="words"
            enterKeyHint="go"
            onSubmitEditing={() => void submit()}
          />
        </>
      )}
      <Button label={t(`auth.signUp.${mode}Submit`)} isLoading={isSaving} onPress={submit} />
      {isFormerMember && (
        <FormerMemberDeletion token={token} onDeleted={() => onBack(t('settings.deletion.done'))} />
      )}
    </AuthLayout>
  );
}
