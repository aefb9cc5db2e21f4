import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/shared/Badge';
import type { Invoice } from '@/domain/invoices';
import type { Appearance } from '@/theme/appearances';

const APPEARANCES: Record<Invoice['state'], Appearance> = {
  draft: { tone: 'neutral', icon: Pencil },
  issued: { tone: 'accent', icon: Send },
  paid: { tone: 'success', icon: CircleCheck },
  void: { tone: 'danger', icon: Ban },
};

export function InvoiceStateBadge({ state }: Pick<Invoice, 'state'>) {
  const { t } = useTranslation();
  return <Badge label={t(`invoices.state.${state}`)} {...APPEARANCES[state]} />;
}
