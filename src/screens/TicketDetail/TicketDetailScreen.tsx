import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import MessageSquare from 'lucide-react-native/icons/message-square';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import Pencil from 'lucide-react-native/icons/pencil';
import Receipt from 'lucide-react-native/icons/receipt';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/shared/Card';
import { IconButton } from '@/components/shared/IconButton';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { getVisibleData, QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { useFormat } from '@/hooks/useFormat';
import { useProjectRooms } from '@/hooks/useRealtime';
import { useHasRole } from '@/hooks/useSession';
import { useShareFile } from '@/hooks/useShareFile';
import { useTicket, type TicketDetail } from '@/hooks/useTickets';
import { formatTicketNumber, joinDetails } from '@/i18n/formatter';

import { ChecksCard } from './components/ChecksCard';
import { HaulCard } from './components/HaulCard';
import { HistoryCard } from './components/HistoryCard';
import { CloseAction, ReplyAction } from './components/NoteActions';
import { ReviewActions } from './components/ReviewActions';
import { SummaryCard } from './components/SummaryCard';

export function TicketDetailScreen({ route }: StaticScreenProps<{ ticketId: string }>) {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormat();
  const isReviewer = useHasRole('manager', 'superintendent');
  const isDispatcher = useHasRole('dispatcher');
  const query = useTicket(route.params.ticketId);
  const ticket = getVisibleData(query);
  useProjectRooms(ticket ? [ticket.projectId] : []);

  function renderFooter(ticket: TicketDetail) {
    if (isDispatcher && ticket.state === 'disputed') return <ReplyAction ticket={ticket} />;
    if (!isReviewer || ticket.state === 'invoiced') return null;
    if (ticket.state === 'open') return <CloseAction ticket={ticket} />;
    return <ReviewActions key={ticket.id} ticket={ticket} />;
  }

  return (
    <Screen
      title={
        ticket
          ? t('tickets.numberedTicket', { number: formatTicketNumber(ticket.number) })
          : t('tickets.ticket')
      }
      subtitle={
        ticket &&
        joinDetails(
          t('common.job', { number: ticket.jobNumber }),
          formatWeekdayDate(ticket.workDate),
        )
      }
      actions={ticket && <ShareButton ticket={ticket} />}
      footer={ticket && renderFooter(ticket)}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(ticket) => (
          <>
            {ticket.state === 'disputed' && <DisputeNotices ticket={ticket} />}
            <SummaryCard ticket={ticket} />
            {ticket.invoice && <InvoiceLink invoice={ticket.invoice} />}
            {ticket.flags.length > 0 && <ChecksCard ticket={ticket} />}
            <HaulCard ticket={ticket} />
            {ticket.flags.length === 0 && <ChecksCard ticket={ticket} />}
            <HistoryCard ticket={ticket} />
            {isReviewer && <CorrectionLink ticket={ticket} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function ShareButton({ ticket }: { ticket: TicketDetail }) {
  const { t } = useTranslation();
  const { shareFile, isSharing } = useShareFile();
  const file = {
    path: `/tickets/${ticket.id}/pdf`,
    fileName: `${t('tickets.ticket')}-${ticket.jobNumber}-${ticket.number}.pdf`,
    mimeType: 'application/pdf',
  } as const;
  return (
    <IconButton
      icon={Share}
      label={t('tickets.detail.share')}
      isLoading={isSharing}
      onPress={() => shareFile(file)}
    />
  );
}

function DisputeNotices({ ticket }: { ticket: TicketDetail }) {
  const { t } = useTranslation();
  return (
    <>
      <Notice
        tone="danger"
        icon={MessageSquareWarning}
        title={t('tickets.detail.disputeNote')}
        message={ticket.disputeNote ?? ''}
      />
      {ticket.disputeReply ? (
        <Notice
          tone="accent"
          icon={MessageSquare}
          title={t('tickets.detail.disputeReply', { fleet: ticket.fleetName })}
          message={ticket.disputeReply}
        />
      ) : null}
    </>
  );
}

function InvoiceLink({ invoice }: { invoice: NonNullable<TicketDetail['invoice']> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        icon={Receipt}
        title={t('tickets.detail.invoice', { number: invoice.number })}
        subtitle={t(`invoices.state.${invoice.state}`)}
        onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}
      />
    </ListCard>
  );
}

function CorrectionLink({ ticket }: { ticket: TicketDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (ticket.state === 'open' || ticket.state === 'invoiced') return null;
  return (
    <ListCard>
      <ListRow
        icon={Pencil}
        title={t('tickets.review.correct')}
        subtitle={t('tickets.review.correctSubtitle')}
        onPress={() => navigation.navigate('TicketCorrection', { ticketId: ticket.id })}
      />
    </ListCard>
  );
}
