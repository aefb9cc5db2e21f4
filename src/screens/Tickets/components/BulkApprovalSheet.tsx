import CheckCheck from 'lucide-react-native/icons/check-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { QueryView } from '@/components/shared/QueryView';
import { Sheet } from '@/components/shared/Sheet';
import { useFormat } from '@/hooks/useFormat';
import { useApi } from '@/hooks/useRuntime';
import { useSave } from '@/hooks/useSave';
import { useVerifiedTickets, type TicketFilters } from '@/hooks/useTickets';
import { getData } from '@/services/api/client';

export function BulkApprovalSheet({
  filters,
  onClose,
}: {
  filters: TicketFilters;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { formatLoadTotals } = useFormat();
  const api = useApi();
  const query = useVerifiedTickets(filters);

  const { save, isSaving } = useSave({
    request: (ticketIds: string[]) =>
      getData(api.POST('/tickets/bulk-approval', { body: { ticketIds } })),
    onSuccess({ approvedCount, skippedCount }) {
      onClose();
      toast.success(t('tickets.bulk.approved', { count: approvedCount }), {
        description: skippedCount ? t('tickets.bulk.skipped', { count: skippedCount }) : undefined,
      });
    },
  });

  return (
    <Sheet title={t('tickets.bulk.title')} onClose={onClose}>
      <QueryView query={query} skeletonCardCount={1}>
        {(verified) =>
          verified.ticketIds.length === 0 ? (
            <AppText>{t('tickets.bulk.none')}</AppText>
          ) : (
            <>
              <Notice
                tone="success"
                icon={ShieldCheck}
                title={formatLoadTotals(verified)}
                message={t('tickets.bulk.message')}
              />
              <Button
                icon={CheckCheck}
                label={t('tickets.bulk.approve', { count: verified.ticketIds.length })}
                isLoading={isSaving}
                onPress={() => save(verified.ticketIds)}
              />
            </>
          )
        }
      </QueryView>
    </Sheet>
  );
}
