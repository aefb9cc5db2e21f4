import MessageSquare from 'lucide-react-native/icons/message-square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { NoteSheet } from '@/components/shared/NoteSheet';
import { useApi } from '@/hooks/useRuntime';
import { useSave } from '@/hooks/useSave';
import type { TicketDetail } from '@/hooks/useTickets';
import { getData } from '@/services/api/client';

/** The fleet's answer to a dispute. */
export function ReplyAction({ ticket }: { ticket: TicketDetail }) {
  const { t } = useTranslation();
  const api = useApi();
  const [isOpen, setIsOpen] = useState(false);
  const params = { path: { ticket_id: ticket.id } };
  const { save, isSaving } = useSave({
    request: (note: string) =>
      getData(api.POST('/tickets/{ticket_id}/reply', { params, body: { note } })),
    onSuccess: () => setIsOpen(false),
  });

  return (
    <>
      <Button
        fill
        icon={MessageSquare}
        label={t('tickets.review.reply')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <NoteSheet
          title={t('tickets.review.replyTitle')}
          subtitle={ticket.disputeNote ?? undefined}
          label={t('tickets.review.replyLabel')}
          submitLabel={t('tickets.review.replySubmit')}
          isLoading={isSaving}
          onSubmit={save}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** A reviewer closes an open ticket whose dump was never confirmed. */
export function CloseAction({ ticket }: { ticket: TicketDetail }) {
  const { t } = useTranslation();
  const api = useApi();
  const [isOpen, setIsOpen] = useState(false);
  const params = { path: { ticket_id: ticket.id } };
  const { save, isSaving } = useSave({
    request: (reason: string) =>
      getData(
        api.POST('/tickets/{ticket_id}/close', {
          params,
          body: { reason, expectedVersion: ticket.version },
        }),
      ),
    onSuccess: () => setIsOpen(false),
  });

  return (
    <>
      <Button
        fill
        variant="secondary"
        label={t('tickets.review.close')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <NoteSheet
          title={t('tickets.review.close')}
          subtitle={t('tickets.review.closeSubtitle')}
          label={t('tickets.review.reason')}
          submitLabel={t('tickets.review.close')}
          isLoading={isSaving}
          onSubmit={save}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
