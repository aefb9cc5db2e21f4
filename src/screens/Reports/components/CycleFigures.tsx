import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Column, Row } from '@/components/shared/Layout';
import { SegmentBar } from '@/components/shared/SegmentBar';
import { useFormat } from '@/hooks/useFormat';
import type { HaulFigures } from '@/hooks/useReport';
import { radius, tones } from '@/theme/theme';

import { formatMeasure } from '../measures';

const HEADLINE_MEASURES = ['cycle', 'efficiency', 'loadsPerHour'] as const;
const PHASES = [
  { name: 'wait', field: 'averageWaitSeconds', color: tones.onSite.color },
  { name: 'haul', field: 'averageHaulSeconds', color: tones.enRoute.color },
  { name: 'dump', field: 'averageDumpSeconds', color: tones.dumping.color },
  { name: 'return', field: 'averageReturnSeconds', color: tones.neutral.color },
] as const;

/** The headline figures, and the average cycle split into its phases. */
export function CycleFigures({ figures }: { figures: HaulFigures }) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Column gap="md">
      <Row align="flex-start" justify="space-between" gap="md">
        {HEADLINE_MEASURES.map((measure) => (
          <Column key={measure} style={measure === 'loadsPerHour' && styles.shrink}>
            <AppText variant="figure">{formatMeasure(measure, figures, format)}</AppText>
            <AppText variant="small">{t(`reports.figure.${measure}`)}</AppText>
          </Column>
        ))}
      </Row>
      <SegmentBar
        height={14}
        segments={PHASES.map(({ field, color }) => ({ value: figures[field] ?? 0, color }))}
      />
      <Row justify="space-between" wrap>
        {PHASES.map(({ name, field, color }) => {
          const label = t(`reports.figure.${name}`);
          const duration = format.formatDuration(figures[field]);
          return (
            <Column key={name} accessible role="group" aria-label={`${label}: ${duration}`}>
              <Row gap="xs">
                <View style={[styles.dot, { backgroundColor: color }]} />
                <AppText variant="small">{label}</AppText>
              </Row>
              <AppText variant="bodyStrong">{duration}</AppText>
            </Column>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1, maxWidth: '36%' },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
});
