import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, tones, touchTarget, type Tone } from '@/theme/theme';

import { AppText } from './AppText';
import { Column } from './Layout';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  onPress?: () => void;
}

/** A tinted banner. */
export function Notice(props: NoticeProps) {
  const { message, title, tone = 'warning', icon: Icon = TriangleAlert, onPress } = props;
  const { color, tint } = tones[tone];
  const style = [styles.notice, { backgroundColor: tint }];
  const content = (
    <>
      <Icon size={20} color={color} />
      <Column fill>
        {title ? (
          <AppText variant="bodyStrong" color={color}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="label" color={color}>
          {message}
        </AppText>
      </Column>
      {onPress && <ChevronRight size={18} color={color} />}
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={[style, styles.pressable]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.field,
  },
  pressable: { minHeight: touchTarget.driver },
});
