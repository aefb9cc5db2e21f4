import Radio from 'lucide-react-native/icons/radio';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/shared/Badge';
import { useIsLive } from '@/hooks/useRealtime';

export function LiveBadge() {
  const { t } = useTranslation();
  return useIsLive() ? (
    <Badge tone="success" icon={Radio} label={t('projects.dashboard.live')} />
  ) : (
    <Badge tone="neutral" icon={WifiOff} label={t('projects.dashboard.notLive')} />
  );
}
