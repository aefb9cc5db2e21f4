import { StackActions, useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { NoteSheet } from '@/components/shared/NoteSheet';
import { useFormat } from '@/hooks/useFormat';
import { useTickets, type TicketDetail } from '@/hooks/useTickets';
import { formatTicketNumber } from '@/i18n/formatter';

import { useReview } from '../useReview';
import { OverlapSheet } from './OverlapSheet';

type ReviewSheet = 'dispute' | 'notDumped' | 'overlap';

function NextTicketButton({ ticket }: { ticket: TicketDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = useTickets({ projectId: ticket.projectId, state: ['submitted'] });
  const nextTicket = data?.find(({ id }) => id !== ticket.id);

  if (!nextTicket) return null;
  return (
    <Button
      fill
      variant="tinted"
      icon={ArrowRight}
      label={t('tickets.detail.nextToReview')}
      onPress={() =>
        navigation.dispatch(StackActions.replace('TicketDetail', { ticketId: nextTicket.id }))
      }
    />
  );
}

/** Approve and Dispute, for a submitted, approved or disputed ticket. */
export function ReviewActions({ ticket }: { ticket: TicketDetail }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const [openSheet, setOpenSheet] = useState<ReviewSheet | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { approval, dispute } = useReview(ticket, closeSheet);

  function approveUnlessOverlapping(): void {
    if (ticket.requiresOverlapConfirmation) setOpenSheet('overlap');
    else approval.save({ confirmOverlap: false });
  }

  return (
    <>
      {ticket.state !== 'disputed' && (
        <Button
          fill
          variant="secondary"
          label={t('tickets.review.dispute')}
          onPress={() => setOpenSheet('dispute')}
        />
      )}
      {ticket.state !== 'approved' && (
        <Button
          fill
          icon={Check}
          label={t('tickets.review.approve')}
          isLoading={approval.isSaving}
          onPress={ticket.closedAt ? () => setOpenSheet('notDumped') : approveUnlessOverlapping}
        />
      )}
      {ticket.state !== 'submitted' && <NextTicketButton ticket={ticket} />}

      {openSheet === 'dispute' && (
        <NoteSheet
          isDestructive
          title={t('tickets.review.disputeTitle', { number: formatTicketNumber(ticket.number) })}
          subtitle={t('tickets.review.disputeSubtitle')}
          label={t('tickets.review.disputeLabel')}
          placeholder={t('tickets.review.disputePlaceholder')}
          requiredMessage="tickets.review.disputeRequired"
          submitLabel={t('tickets.review.disputeSubmit')}
          isLoading={dispute.isSaving}
          onSubmit={dispute.save}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'notDumped' && ticket.closedAt ? (
        <ConfirmSheet
          title={t('tickets.review.notDumpedTitle')}
          message={t('tickets.review.notDumpedMessage', {
            time: formatTime(ticket.closedAt, ticket.timeZone),
          })}
          confirmLabel={t('tickets.review.approveInFull')}
          isLoading={approval.isSaving}
          onConfirm={approveUnlessOverlapping}
          onClose={closeSheet}
        />
      ) : null}
      {openSheet === 'overlap' && (
        <OverlapSheet
          ticket={ticket}
          isSaving={approval.isSaving || dispute.isSaving}
          onApprove={() => approval.save({ confirmOverlap: true })}
          onDispute={dispute.save}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
