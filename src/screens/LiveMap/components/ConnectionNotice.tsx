import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/shared/Notice';
import { StaleNotice } from '@/components/shared/QueryView';
import { useIsLive } from '@/hooks/useRealtime';

// A reconnection that takes less than this is not worth a notice.
const NOTICE_DELAY_MS = 3000;

interface ConnectionNoticeProps {
  hasError: boolean;
  onRetry: () => void;
}

function ReconnectingNotice() {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), NOTICE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return isVisible ? <Notice icon={CloudOff} message={t('map.reconnecting')} /> : null;
}

/** Shows that positions are stale because of the viewer's connection, and not the trucks'. */
export function ConnectionNotice({ hasError, onRetry }: ConnectionNoticeProps) {
  const isLive = useIsLive();
  if (hasError) return <StaleNotice onRetry={onRetry} />;
  return isLive ? null : <ReconnectingNotice />;
}
