import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { EMAIL_INPUT_PROPS, FormTextField } from '@/components/shared/TextField';
import { emailSchema } from '@/domain/fieldSchemas';

import { useCodeRequest } from '../useCodeRequest';
import { AuthLayout } from './AuthLayout';
import { SignOutNotice } from './SignOutNotice';

interface EmailStepProps {
  initialEmail: string;
  /** Why a later step returned to this one. */
  notice?: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, notice, onCodeSent }: EmailStepProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ email: emailSchema })),
    defaultValues: { email: initialEmail },
  });
  const { save, isSaving } = useCodeRequest({
    onSent: onCodeSent,
    onRefused: (message) => setError('email', { message }),
  });
  const submit = handleSubmit(({ email }) => save(email));

  return (
    <AuthLayout title={t('auth.email.title')} subtitle={t('auth.email.subtitle')}>
      {notice ? <Notice message={notice} /> : <SignOutNotice />}
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        icon={Mail}
        label={t('auth.email.label')}
        placeholder={t('auth.email.placeholder')}
        enterKeyHint="send"
        onSubmitEditing={() => void submit()}
      />
      <Button label={t('auth.email.submit')} isLoading={isSaving} onPress={submit} />
      <AppText variant="caption" align="center">
        {t('auth.email.inviteHint')}
      </AppText>
    </AuthLayout>
  );
}
