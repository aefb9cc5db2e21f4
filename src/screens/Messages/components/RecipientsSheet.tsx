import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { DividedRows } from '@/components/shared/Card';
import { SectionTitle } from '@/components/shared/Details';
import { Column } from '@/components/shared/Layout';
import { ListRow } from '@/components/shared/ListRow';
import { QueryView } from '@/components/shared/QueryView';
import { Sheet } from '@/components/shared/Sheet';
import { useBroadcastRecipients } from '@/hooks/useBroadcasts';
import { useFormat } from '@/hooks/useFormat';
import { useSentTime } from '@/hooks/useSentTime';
import { joinDetails } from '@/i18n/formatter';
import type { Schemas } from '@/services/api/client';
import type { Broadcast } from '@/sync/messageFeed';

interface RecipientsSheetProps {
  broadcast: Broadcast;
  onClose: () => void;
}

export function RecipientsSheet({ broadcast, onClose }: RecipientsSheetProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const query = useBroadcastRecipients(broadcast.id);
  const sentTime = useSentTime(broadcast);

  function renderGroup(title: string, recipients: Schemas['BroadcastRecipientOut'][]) {
    if (recipients.length === 0) return null;
    return (
      <Column>
        <SectionTitle title={title} detail={String(recipients.length)} />
        <DividedRows>
          {recipients.map(({ userId, name, fleetName, readAt }) => (
            <ListRow
              key={userId}
              icon={readAt ? CheckCheck : Clock}
              tone={readAt ? 'success' : 'warning'}
              title={name ?? t('common.formerUser')}
              subtitle={joinDetails(
                fleetName,
                readAt && formatDateTime(readAt, broadcast.timeZone),
              )}
            />
          ))}
        </DividedRows>
      </Column>
    );
  }

  return (
    <Sheet title={t('messages.history.recipients')} subtitle={sentTime} onClose={onClose}>
      <QueryView query={query}>
        {({ items }) => (
          <>
            {renderGroup(
              t('messages.history.notRead'),
              items.filter(({ readAt }) => !readAt),
            )}
            {renderGroup(
              t('messages.history.read'),
              items.filter(({ readAt }) => readAt),
            )}
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
