import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/shared/Badge';
import { useIsExpired } from '@/hooks/useIsExpired';
import type { Schemas } from '@/services/api/client';
import type { Appearance } from '@/theme/appearances';

const APPEARANCES = {
  active: { tone: 'success', icon: Check },
  invited: { tone: 'warning', icon: Hourglass },
  expired: { tone: 'danger', icon: TriangleAlert },
  removed: { tone: 'neutral', icon: Ban },
} as const satisfies Record<string, Appearance>;

export function FleetLinkBadge({ link }: { link: Schemas['FleetLinkOut'] }) {
  const { t } = useTranslation();
  const status = useIsExpired(link.invite?.expiresAt) ? 'expired' : link.status;
  return <Badge label={t(`fleets.status.${status}`)} {...APPEARANCES[status]} />;
}
