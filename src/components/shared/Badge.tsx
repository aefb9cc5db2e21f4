import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { STATUS_APPEARANCES, type DisplayedStatus } from '@/theme/appearances';
import { radius, spacing, tones, type Tone } from '@/theme/theme';

import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon: Icon }: BadgeProps) {
  const { color, tint } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      {Icon && <Icon size={13} color={color} strokeWidth={2.25} />}
      <AppText variant="badge" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

export function StatusBadge({ status }: { status: DisplayedStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`common.status.${status}`)} {...STATUS_APPEARANCES[status]} />;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
});
