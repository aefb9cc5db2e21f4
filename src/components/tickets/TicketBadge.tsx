import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import Receipt from 'lucide-react-native/icons/receipt';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/shared/Badge';
import type { Ticket } from '@/hooks/useTickets';
import type { Appearance } from '@/theme/appearances';

const STATE_APPEARANCES: Record<Ticket['state'], Appearance> = {
  open: { tone: 'loaded', icon: Truck },
  submitted: { tone: 'neutral', icon: Send },
  approved: { tone: 'accent', icon: Check },
  disputed: { tone: 'danger', icon: MessageSquareWarning },
  invoiced: { tone: 'dumping', icon: Receipt },
};

export function TicketStateBadge({ state }: Pick<Ticket, 'state'>) {
  const { t } = useTranslation();
  return <Badge label={t(`tickets.state.${state}`)} {...STATE_APPEARANCES[state]} />;
}

/** The outcome of a submitted ticket's checks, or the state of any other ticket. */
export function TicketBadge({ ticket }: { ticket: Pick<Ticket, 'state' | 'flags'> }) {
  const { t } = useTranslation();
  if (ticket.state !== 'submitted') return <TicketStateBadge state={ticket.state} />;

  const [firstFlag, ...otherFlags] = ticket.flags;
  if (!firstFlag) return <Badge tone="success" icon={ShieldCheck} label={t('tickets.verified')} />;
  const suffix = otherFlags.length ? ` +${otherFlags.length}` : '';
  return <Badge tone="warning" icon={Flag} label={t(`tickets.flag.${firstFlag.code}`) + suffix} />;
}
