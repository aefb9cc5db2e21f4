import KeyRound from 'lucide-react-native/icons/key-round';
import type { TextInputProps } from 'react-native';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/shared/TextField';
import type { ReceivedInvite } from '@/hooks/useTeam';
import { describeError } from '@/i18n/describeError';
import { i18n } from '@/i18n/i18n';
import { ApiError } from '@/services/api/errors';

/** Returns the sentence for a refusal of the invite itself, which belongs beside the field. */
export function describeInviteRefusal(error: unknown): string | undefined {
  const isInviteRefusal = error instanceof ApiError && error.code?.startsWith('invite_');
  return isInviteRefusal ? describeError(error) : undefined;
}

export function describeInvitedRole({ role, fleetName }: ReceivedInvite): string {
  return fleetName === null
    ? i18n.t(`auth.invitedAs.${role}`)
    : i18n.t('auth.invitedAs.fleet', { fleet: fleetName });
}

interface InviteCodeFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  hint?: string;
  onSubmitEditing: TextInputProps['onSubmitEditing'];
}

export function InviteCodeField<Values extends FieldValues, Output>(
  props: InviteCodeFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      icon={KeyRound}
      label={t('auth.inviteCode')}
      placeholder={t('auth.inviteCodePlaceholder')}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="go"
    />
  );
}
