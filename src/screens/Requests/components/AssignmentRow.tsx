import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Ban from 'lucide-react-native/icons/ban';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/shared/Badge';
import { IconLine } from '@/components/shared/Details';
import { Column, Row } from '@/components/shared/Layout';
import { ListRow } from '@/components/shared/ListRow';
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
  const lines = [joinDetails(assignment.driverName ?? t('common.formerUser'), fleetName)];
  if (startedAt) {
    const time = formatTime(startedAt, timeZone);
    lines.push(
      endedAt
        ? `${time} – ${formatTime(endedAt, timeZone)}`
        : t('dispatch.assignment.since', { time }),
    );
  }

  return (
    <Column>
      <ListRow
        {...APPEARANCES[phase]}
        title={t('common.truck', { number: assignment.truckNumber })}
        subtitle={lines.join('\n')}
        onPress={onPress}
        trailing={
          <Row gap="xs">
            <Badge label={t(`dispatch.assignment.phase.${phase}`)} tone={APPEARANCES[phase].tone} />
            {onPress && <ChevronRight size={20} color={colors.textSecondary} />}
          </Row>
        }
      />
      {warnings.length > 0 && (
        <Column gap="xs" style={styles.warnings}>
          {warnings.map((warning) => (
            <IconLine
              key={warning}
              icon={TriangleAlert}
              color={tones.warning.color}
              text={t(`dispatch.assignment.warning.${warning}`)}
            />
          ))}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  warnings: { paddingBottom: spacing.md },
});
