import Check from 'lucide-react-native/icons/check';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useMessageFeed, type Message } from '@/hooks/useMessages';
import { useServices } from '@/hooks/useRuntime';
import { useSentTime } from '@/hooks/useSentTime';
import { joinDetails } from '@/i18n/formatter';
import { tones } from '@/theme/theme';

import { AppText } from './shared/AppText';
import { Button } from './shared/Button';
import { Card } from './shared/Card';
import { Column, Row } from './shared/Layout';

const { color, tint } = tones.danger;

function MessageHeading({ message }: { message: Message }) {
  const { t } = useTranslation();
  const sentTime = useSentTime(message);
  return (
    <Row gap="md">
      <Siren size={24} color={color} />
      <Column fill>
        <AppText variant="bodyStrong" color={color}>
          {joinDetails(t('messages.urgent'), message.projectName)}
        </AppText>
        <AppText variant="caption" color={color}>
          {joinDetails(message.senderName, sentTime)}
        </AppText>
      </Column>
    </Row>
  );
}

/** The latest unread urgent message, until the driver confirms it or opens the feed. */
export function UrgentMessageCard() {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { messages = [], markRead } = useMessageFeed();
  const [message, ...others] = messages.filter(({ urgent, isRead }) => urgent && !isRead);
  if (!message) return null;

  return (
    <Card style={styles.card}>
      <Column gap="sm" role="alert">
        <MessageHeading message={message} />
        <AppText variant="bodyMedium">{message.text}</AppText>
      </Column>
      <Button
        size="driver"
        variant="danger"
        icon={Check}
        label={t('messages.acknowledge')}
        onPress={() => {
          haptics.playTap();
          void markRead([message.id]);
        }}
      />
      {others.length > 0 && (
        <AppText variant="label" color={color} align="center">
          {t('messages.moreUrgent', { count: others.length })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: tint },
});
