import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import Contrast from 'lucide-react-native/icons/contrast';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/shared/Badge';
import { isDeclined, type TruckRequest } from '@/domain/requests';
import type { Appearance } from '@/theme/appearances';

const APPEARANCES = {
  open: { tone: 'accent', icon: CircleDashed },
  partially_filled: { tone: 'warning', icon: Contrast },
  filled: { tone: 'success', icon: CircleCheck },
  cancelled: { tone: 'neutral', icon: Ban },
  declined: { tone: 'danger', icon: CircleX },
} as const satisfies Record<string, Appearance>;

export function RequestBadge({ request }: { request: TruckRequest }) {
  const { t } = useTranslation();
  const { assignedCount, quantity } = request;
  const state = isDeclined(request) ? 'declined' : request.state;
  return (
    <Badge
      label={t(`dispatch.state.${state}`, { assignedCount, quantity })}
      {...APPEARANCES[state]}
    />
  );
}
