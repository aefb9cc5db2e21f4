import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Ban from 'lucide-react-native/icons/ban';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { IconLine } from '@/components/shared/Details';
import { IconCircle } from '@/components/shared/IconCircle';
import { Column, Row } from '@/components/shared/Layout';
import { Touchable } from '@/components/shared/Touchable';
import { getAssignmentPhase, type Assignment } from '@/domain/assignments';
import { useFormat } from '@/hooks/useFormat';
import { joinDetails } from '@/i18n/formatter';
import type { Appearance } from '@/theme/appearances';
import { colors, spacing, tones } from '@/theme/theme';

const APPEARANCES = {
  assigned: { tone: 'accent', icon: CalendarCheck },
  active: { tone: 'success', icon: Truck },
  finished: { tone: 'neutral', icon: Flag },
  replaced: { tone: 'neutral', icon: ArrowLeftRight },
  cancelled: { tone: 'neutral', icon: Ban },
} as const satisfies Record<string, Appearance>;

interface AssignmentRowProps {
  assignment: Assignment;
  timeZone: string;
  fleetName?: string;
  onPress?: () => void;
}

export function AssignmentRow({ assignment, timeZone, fleetName, onPress }: AssignmentRowProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { startedAt, endedAt, warnings } = assignment;
  const phase = getAssignmentPhase(assignment);
  const { tone, icon } = APPEARANCES[phase];

  function describeShift(): string | null {
    if (!startedAt) return null;
    const time = formatTime(startedAt, timeZone);
    if (!endedAt) return t('dispatch.assignment.since', { time });
    return `${time} – ${formatTime(endedAt, timeZone)}`;
  }

  const content = (
    <Row gap="md" style={styles.row}>
      <IconCircle icon={icon} tone={tone} />
      <Column fill>
        <Row wrap gap="xs" justify="space-between">
          <AppText variant="bodyStrong">
            {t('common.truck', { number: assignment.truckNumber })}
          </AppText>
          <Badge label={t(`dispatch.assignment.phase.${phase}`)} tone={tone} />
        </Row>
        <AppText variant="caption">
          {joinDetails(assignment.driverName ?? t('common.formerUser'), describeShift())}
        </AppText>
        {fleetName ? <AppText variant="caption">{fleetName}</AppText> : null}
        {warnings.map((warning) => (
          <IconLine
            key={warning}
            icon={TriangleAlert}
            color={tones.warning.color}
            text={t(`dispatch.assignment.warning.${warning}`)}
          />
        ))}
      </Column>
      {onPress && <ChevronRight size={20} color={colors.textSecondary} />}
    </Row>
  );

  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
