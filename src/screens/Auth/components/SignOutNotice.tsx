import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Column, Divider } from '@/components/shared/Layout';
import { Notice } from '@/components/shared/Notice';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useRuntime } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';
import { describeError } from '@/i18n/describeError';
import { ApiError, NetworkError } from '@/services/api/errors';

/** Says why the user is not signed in, and offers to resume a session that is still stored. */
export function SignOutNotice() {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const error = useSession((state) => state.signOutError);
  const canResume = useSession((state) => state.canResume);
  const { refreshing, onRefresh } = usePullToRefresh(session.restoreSession);

  if (!error) return null;
  if (!canResume) return <Notice message={describeError(error)} />;

  const isRequestError = error instanceof NetworkError || error instanceof ApiError;
  return (
    <>
      <Column gap="sm">
        <Notice
          icon={isRequestError ? CloudOff : undefined}
          message={isRequestError ? describeError(error) : t('auth.unreadableSession')}
        />
        <Button
          variant="tinted"
          icon={RefreshCw}
          label={t('common.tryAgain')}
          isLoading={refreshing}
          onPress={onRefresh}
        />
      </Column>
      <Divider />
    </>
  );
}
