import HardHat from 'lucide-react-native/icons/hard-hat';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { IconLine } from '@/components/shared/Details';
import { Column, Row } from '@/components/shared/Layout';
import { Avatar } from '@/components/team/Avatar';
import { useSentTime } from '@/hooks/useSentTime';
import type { Broadcast } from '@/sync/messageFeed';
import { colors } from '@/theme/theme';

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
          <AppText variant="bodyStrong" numberOfLines={1}>
            {senderName}
          </AppText>
          <AppText variant="caption">{sentTime}</AppText>
        </Column>
        <Column gap="xs" align="flex-end">
          {broadcast.urgent && <Badge tone="danger" icon={Siren} label={t('messages.urgent')} />}
          {isNew && <Badge tone="accent" label={t('messages.unread')} />}
        </Column>
      </Row>
      <AppText variant={broadcast.urgent ? 'bodyMedium' : 'body'}>{broadcast.text}</AppText>
      {isProjectShown && (
        <IconLine icon={HardHat} color={colors.textSecondary} text={broadcast.projectName} />
      )}
    </Column>
  );
}
