import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, tones, type Tone } from '@/theme/theme';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { IconCircle } from './IconCircle';
import { HeroIllustration } from './Illustrations';
import { Column } from './Layout';

interface EmptyStateProps {
  title: string;
  /** Says what to do next. */
  message: string;
  /** Without an icon, the card shows the truck illustration: use that for a first visit. */
  icon?: LucideIcon;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({ title, message, icon, tone, action }: EmptyStateProps) {
  return (
    <Card style={styles.card}>
      {icon ? (
        <View style={styles.icon}>
          <IconCircle icon={icon} tone={tone} size={64} />
        </View>
      ) : (
        <View style={styles.illustration}>
          <HeroIllustration />
        </View>
      )}
      <Column gap="sm" style={styles.body}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color={colors.textSecondary} align="center">
          {message}
        </AppText>
        {action && <Button style={styles.action} {...action} />}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: 0, overflow: 'hidden' },
  icon: { alignItems: 'center', paddingTop: spacing.xxl },
  illustration: { backgroundColor: tones.accent.tint },
  body: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  action: { marginTop: spacing.sm },
});
