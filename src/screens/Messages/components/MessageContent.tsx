import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { Column, Row } from '@/components/shared/Layout';
import { Avatar } from '@/components/team/Avatar';
import { useSentTime } from '@/hooks/useSentTime';
import type { Broadcast } from '@/sync/messageFeed';

interface MessageContentProps {
  broadcast: Broadcast;
  isProjectShown?: boolean;
  isNew?: boolean;
}

export function MessageContent({ broadcast, isProjectShown, isNew }: MessageContentProps) {
  const { t } = useTranslation();
  const sentTime = useSentTime(broadcast);
  const senderName = broadcast.senderName ?? t('common.formerUser');

  return (
    <Column gap="sm">
      <Row gap="md">
        <Avatar name={senderName} />
        <Column fill>
          <AppText variant="bodyStrong">{senderName}</AppText>
          {isProjectShown && <AppText variant="caption">{broadcast.projectName}</AppText>}
          <AppText variant="caption">{sentTime}</AppText>
        </Column>
        <Column gap="xs" align="flex-end">
          {broadcast.urgent && <Badge tone="danger" icon={Siren} label={t('messages.urgent')} />}
          {isNew && <Badge tone="accent" label={t('messages.unread')} />}
        </Column>
      </Row>
      <AppText variant={broadcast.urgent ? 'bodyMedium' : 'body'}>{broadcast.text}</AppText>
    </Column>
  );
}
