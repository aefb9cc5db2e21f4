import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type OtpTextInput from 'react-native-otp-textinput';
import { toast } from 'sonner-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { findSignInCode } from '@/domain/accounts';
import { useNow } from '@/hooks/useNow';
import { useRuntime } from '@/hooks/useRuntime';
import { useSave } from '@/hooks/useSave';
import { describeError } from '@/i18n/describeError';
import { getData, type Schemas } from '@/services/api/client';
import { hasErrorCode } from '@/services/api/errors';

import { useCodeRequest } from '../useCodeRequest';
import { AuthLayout } from './AuthLayout';
import { CodeInput } from './CodeInput';

const RESEND_DELAY_S = 30;

/** A countdown from its mounting, and then the button. */
function ResendControl({ isLoading, onPress }: { isLoading: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const [mountedAt] = useState(Date.now);
  const seconds = RESEND_DELAY_S - Math.round((useNow(1000) - mountedAt) / 1000);

  if (seconds > 0) {
    return (
      <AppText variant="caption" align="center">
        {t('auth.code.resendTimer', { seconds })}
      </AppText>
    );
  }
  const label = t('auth.code.resend');
  return (
    <Button variant="plain" size="small" label={label} isLoading={isLoading} onPress={onPress} />
  );
}

interface CodeStepProps {
  email: string;
  onBack: (notice?: string) => void;
  onNewUser: (verification: Schemas['VerificationOut']) => void;
}

export function CodeStep({ email, onBack, onNewUser }: CodeStepProps) {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const inputRef = useRef<OtpTextInput>(null);
  const [enteredText, setEnteredText] = useState('');
  const [fieldError, setFieldError] = useState<string>();
  // Set once no further attempt on this code can succeed.
  const [finalRefusal, setFinalRefusal] = useState<string>();
  const [resendCount, setResendCount] = useState(0);

  const resend = useCodeRequest({
    onSent() {
      inputRef.current?.clear();
      setEnteredText('');
      setFieldError(undefined);
      setFinalRefusal(undefined);
      setResendCount(resendCount + 1);
      toast.success(t('auth.code.resent'));
    },
    onRefused: toast.error,
  });

  const verify = useSave({
    async request(code: string) {
      const reply = await getData(session.api.POST('/auth/verify', { body: { email, code } }));
      if (reply.user) await session.startSession(reply.token, reply.user);
      else onNewUser(reply);
    },
    onError(error) {
      if (hasErrorCode(error, 'code_incorrect')) {
        setFieldError(describeError(error));
        inputRef.current?.clear();
      } else if (hasErrorCode(error, 'code_expired') || hasErrorCode(error, 'code_locked')) {
        setFinalRefusal(describeError(error));
      } else if (hasErrorCode(error, 'account_deleted')) {
        onBack(describeError(error));
      } else {
        return false;
      }
      return true;
    },
  });

  function handleCodeChange(text: string): void {
    setEnteredText(text);
    if (text) setFieldError(undefined);
    if (findSignInCode(text) === text) verify.save(text);
  }

  function submitCode(): void {
    const code = findSignInCode(enteredText);
    if (code) verify.save(code);
    else setFieldError(t('auth.code.incomplete'));
  }

  const resendProps = { isLoading: resend.isSaving, onPress: () => resend.save(email) };
  return (
    <AuthLayout
      title={t('auth.code.title')}
      subtitle={t('auth.code.subtitle', { email })}
      onBack={onBack}
    >
      {finalRefusal ? (
        <>
          <Notice message={finalRefusal} />
          <Button label={t('auth.code.resend')} {...resendProps} />
        </>
      ) : (
        <>
          <CodeInput
            ref={inputRef}
            label={t('auth.code.label')}
            error={fieldError}
            onChangeCode={handleCodeChange}
          />
          <Button label={t('auth.code.submit')} isLoading={verify.isSaving} onPress={submitCode} />
          <ResendControl key={resendCount} {...resendProps} />
        </>
      )}
    </AuthLayout>
  );
}
