import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Column, Row } from '@/components/shared/Layout';
import { Touchable } from '@/components/shared/Touchable';
import { fillMissingHours, type HourlyLoads } from '@/domain/hourlyLoads';
import { useFormat } from '@/hooks/useFormat';
import { joinDetails } from '@/i18n/formatter';
import { colors, radius, tones, touchTarget } from '@/theme/theme';

const MAX_BAR_HEIGHT = touchTarget.minimum;
const MIN_BAR_HEIGHT = 3;
const MAX_LABEL_COUNT = 5;
const LABEL_WIDTH = 72;

/** Loads by hour. The latest hour, or the one that was tapped, is spelled out below the bars. */
export function HourlyChart({ hours, timeZone }: { hours: HourlyLoads[]; timeZone: string }) {
  const { formatInstant, formatLoadTotals } = useFormat();
  const [selectedStart, setSelectedStart] = useState<string>();
  const bars = fillMissingHours(hours);
  const selectedBar = bars.find(({ startsAt }) => startsAt === selectedStart) ?? bars.at(-1);
  const maxLoadCount = Math.max(...bars.map(({ loadCount }) => loadCount));
  const labelInterval = Math.ceil(bars.length / MAX_LABEL_COUNT);
  // Labels are wider than narrow bars, so they keep away from the chart's edges.
  const firstLabelIndex = Math.floor(labelInterval / 2);

  const formatHour = ({ startsAt }: HourlyLoads) =>
    formatInstant(startsAt, { hour: 'numeric', timeZone });
  const describeBar = (bar: HourlyLoads) => joinDetails(formatHour(bar), formatLoadTotals(bar));

  return (
    <Column gap="sm">
      <Row gap="xs" align="flex-start">
        {bars.map((bar, index) => (
          <Column key={bar.startsAt} fill align="center">
            <Touchable
              aria-label={describeBar(bar)}
              style={styles.track}
              onPress={() => setSelectedStart(bar.startsAt)}
            >
              <View
                style={[
                  styles.bar,
                  bar === selectedBar && styles.selectedBar,
                  { height: (bar.loadCount / maxLoadCount) * MAX_BAR_HEIGHT },
                ]}
              />
            </Touchable>
            {index % labelInterval === firstLabelIndex && (
              <AppText
                variant="small"
                align="center"
                maxFontSizeMultiplier={1.1}
                style={styles.label}
              >
                {formatHour(bar)}
              </AppText>
            )}
          </Column>
        ))}
      </Row>
      {selectedBar && (
        <AppText variant="small" align="center" color={tones.accent.color}>
          {describeBar(selectedBar)}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', justifyContent: 'flex-end', height: MAX_BAR_HEIGHT },
  bar: {
    minHeight: MIN_BAR_HEIGHT,
    borderTopLeftRadius: radius.small,
    borderTopRightRadius: radius.small,
    backgroundColor: colors.chartMuted,
  },
  selectedBar: { backgroundColor: tones.accent.color },
  label: { width: LABEL_WIDTH, marginTop: 2 },
});
