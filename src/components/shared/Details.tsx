import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '@/theme/theme';

import { AppText } from './AppText';
import { Column, Row } from './Layout';

interface LabelledValue {
  label: string;
  value: string;
}

/** A large figure above its label. Several share a Row. */
export function Stat({ label, value, align }: LabelledValue & { align?: 'center' }) {
  return (
    <Column fill align={align}>
      <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      <AppText variant="small" align={align}>
        {label}
      </AppText>
    </Column>
  );
}

/** A label on the left and its value on the right. */
export function DetailRow({ label, value }: LabelledValue) {
  return (
    <Row gap="lg" align="baseline">
      <AppText variant="caption">{label}</AppText>
      <AppText variant="bodyMedium" align="right" style={styles.fill}>
        {value}
      </AppText>
    </Row>
  );
}

/** One line of a card: a small icon and its text. */
export function IconLine({
  icon: Icon,
  text,
  color,
}: {
  icon: LucideIcon;
  text: string;
  color?: string;
}) {
  return (
    <Row align="flex-start">
      <Icon size={16} color={color ?? colors.text} style={styles.lineIcon} />
      <AppText variant="caption" color={colors.text} style={styles.fill}>
        {text}
      </AppText>
    </Row>
  );
}

export function SectionTitle({ title, detail }: { title: string; detail?: string }) {
  return (
    <Row align="baseline" justify="space-between" wrap style={styles.sectionTitle}>
      <AppText role="heading" variant="bodyStrong">
        {title}
      </AppText>
      {detail ? <AppText variant="caption">{detail}</AppText> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  lineIcon: { marginTop: 1.5, flexShrink: 0 },
  sectionTitle: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
});
