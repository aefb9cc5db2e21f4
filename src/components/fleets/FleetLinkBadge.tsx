import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/shared/Badge';
import { useNow } from '@/hooks/useNow';
import type { Schemas } from '@/services/api/client';
import type { Appearance } from '@/theme/appearances';

const EXPIRY_CHECK_INTERVAL_MS = 60_000;
const APPEARANCES = {
  active: { tone: 'success', icon: Check },
  invited: { tone: 'warning', icon: Hourglass },
  expired: { tone: 'danger', icon: TriangleAlert },
  removed: { tone: 'neutral', icon: Ban },
} as const satisfies Record<string, Appearance>;

export function FleetLinkBadge({ link }: { link: Schemas['FleetLinkOut'] }) {
  const { t } = useTranslation();
  const now = useNow(EXPIRY_CHECK_INTERVAL_MS);
  const status = link.invite && Date.parse(link.invite.expiresAt) <= now ? 'expired' : link.status;
  return <Badge label={t(`fleets.status.${status}`)} {...APPEARANCES[status]} />;
}
