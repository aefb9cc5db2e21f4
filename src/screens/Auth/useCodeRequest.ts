import { useLanguage } from '@/hooks/useLanguage';
import { useApi } from '@/hooks/useRuntime';
import { useSave } from '@/hooks/useSave';
import { describeError } from '@/i18n/describeError';
import { i18n } from '@/i18n/i18n';
import { getFormatter } from '@/i18n/formatter';
import { getData } from '@/services/api/client';
import { hasErrorCode } from '@/services/api/errors';

interface CodeRequestOptions {
  onSent: (email: string) => void;
  /** Receives the sentence for a refusal that an immediate retry would repeat. */
  onRefused: (message: string) => void;
}

function describeRefusal(error: unknown): string | undefined {
  if (hasErrorCode(error, 'too_many_codes')) {
    const wait = getFormatter(i18n.language).formatDuration(Number(error.params.retryAfterS));
    return `${describeError(error)} ${i18n.t('auth.email.retryAfter', { wait })}`;
  }
  if (hasErrorCode(error, 'invalid_input')) return i18n.t('common.field.invalidEmail');
  return hasErrorCode(error, 'mail_failed') ? describeError(error) : undefined;
}

export function useCodeRequest({ onSent, onRefused }: CodeRequestOptions) {
  const api = useApi();
  const locale = useLanguage();
  return useSave({
    request: (email: string) =>
      getData(api.POST('/auth/request-code', { body: { email, locale } })),
    onSuccess: (_reply, email) => onSent(email),
    onError(error) {
      const message = describeRefusal(error);
      if (message) onRefused(message);
      return message !== undefined;
    },
  });
}
