import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/i18n/describeError';
import { ApiError, NetworkError } from '@/services/api/errors';

import { EmptyState } from './EmptyState';

/** The denied, not-found, offline or error state for a failed read. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const status = error instanceof ApiError ? error.status : undefined;

  if (status === 403) {
    return (
      <EmptyState
        icon={Lock}
        tone="neutral"
        title={t('common.state.deniedTitle')}
        message={t('common.state.deniedMessage')}
      />
    );
  }
  if (status === 404) {
    const title = t('common.state.missingTitle');
    return (
      <EmptyState icon={SearchX} tone="neutral" title={title} message={describeError(error)} />
    );
  }
  const isOffline = error instanceof NetworkError;
  return (
    <EmptyState
      icon={isOffline ? CloudOff : TriangleAlert}
      tone="warning"
      title={t(isOffline ? 'common.state.offlineTitle' : 'common.state.errorTitle')}
      message={describeError(error)}
      action={{ label: t('common.tryAgain'), icon: RefreshCw, onPress: onRetry }}
    />
  );
}
