import { useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/hooks/useRuntime';
import { useSave } from '@/hooks/useSave';
import { getTicketQueryKey, type Ticket, type TicketDetail } from '@/hooks/useTickets';
import { getData } from '@/services/api/client';

/** Approves or disputes the version of `ticket` that the reviewer is looking at. */
export function useReview(ticket: TicketDetail, onReviewed: () => void) {
  const api = useApi();
  const queryClient = useQueryClient();
  const params = { path: { ticket_id: ticket.id } };
  const expectedVersion = ticket.version;

  function showReviewedTicket(reviewedTicket: Ticket): void {
    queryClient.setQueryData(getTicketQueryKey(ticket.id), { ...ticket, ...reviewedTicket });
    onReviewed();
  }

  const approval = useSave({
    request: ({ confirmOverlap }: { confirmOverlap: boolean }) =>
      getData(
        api.POST('/tickets/{ticket_id}/approve', {
          params,
          body: { expectedVersion, confirmOverlap },
        }),
      ),
    onSuccess: showReviewedTicket,
  });
  const dispute = useSave({
    request: (note: string) =>
      getData(
        api.POST('/tickets/{ticket_id}/dispute', { params, body: { expectedVersion, note } }),
      ),
    onSuccess: showReviewedTicket,
  });

  return { approval, dispute };
}
