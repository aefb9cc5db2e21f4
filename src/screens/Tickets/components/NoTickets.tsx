import CheckCheck from 'lucide-react-native/icons/check-check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/shared/EmptyState';
import type { Schemas } from '@/services/api/client';

import type { TicketView } from '../ticketQuery';

interface NoTicketsProps {
  view: TicketView;
  counts: Schemas['TicketCountsOut'] | undefined;
  isFiltered: boolean;
  onShowAll: () => void;
}

export function NoTickets({ view, counts, isFiltered, onShowAll }: NoTicketsProps) {
  const { t } = useTranslation();
  const action = {
    variant: 'tinted',
    label: t('tickets.list.showAll'),
    onPress: onShowAll,
  } as const;

  if (!isFiltered && !Object.values(counts ?? {}).some(Boolean)) {
    return (
      <EmptyState title={t('tickets.list.firstTitle')} message={t('tickets.list.firstMessage')} />
    );
  }
  if (!isFiltered && view === 'submitted') {
    return (
      <EmptyState
        icon={CheckCheck}
        tone="success"
        title={t('tickets.list.reviewedTitle')}
        message={t('tickets.list.reviewedMessage')}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      title={t('tickets.list.noMatchTitle')}
      message={t('tickets.list.noMatchMessage')}
      action={action}
    />
  );
}
