import CheckCheck from 'lucide-react-native/icons/check-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Column, Row } from '@/components/shared/Layout';
import { SegmentBar } from '@/components/shared/SegmentBar';
import type { Broadcast } from '@/sync/messageFeed';
import { colors, tones } from '@/theme/theme';

import { MessageContent } from './MessageContent';

export function SentMessageCard(props: { broadcast: Broadcast; onPress: () => void }) {
  const { t } = useTranslation();
  const { recipientCount, readBy } = props.broadcast;
  const readCount = readBy.length;
  const { color } = readCount === recipientCount ? tones.success : tones.accent;

  if (recipientCount === 0) {
    return (
      <Card>
        <MessageContent broadcast={props.broadcast} />
        <AppText variant="caption">{t('messages.history.noRecipients')}</AppText>
      </Card>
    );
  }
  return (
    <Card onPress={props.onPress}>
      <MessageContent broadcast={props.broadcast} />
      <Row>
        <CheckCheck size={18} color={color} />
        <AppText variant="label" color={color}>
          {t('messages.history.readBy', { readCount, recipientCount })}
        </AppText>
        <Column fill>
          <SegmentBar
            height={6}
            segments={[
              { value: readCount, color },
              { value: recipientCount - readCount, color: colors.track },
            ]}
          />
        </Column>
        <ChevronRight size={18} color={colors.textSecondary} />
      </Row>
    </Card>
  );
}
