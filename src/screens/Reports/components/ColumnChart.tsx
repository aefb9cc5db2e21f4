import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BarChart, type BarChartRenderBarProps } from 'react-native-chart-kit/v2';
import { G, Rect, Text } from 'react-native-svg';

import { AppText } from '@/components/shared/AppText';
import { colors, fonts, radius, spacing, tones, typography } from '@/theme/theme';

const CHART_HEIGHT = 190;
const MAX_BAR_WIDTH = 68;
const MIN_BAR_HEIGHT = 2;
// The padding that the library keeps around the plot when both axes are hidden.
const PLOT_INSETS = { left: 10, right: 14, bottom: 30 };
const CHART_THEME = { background: 'transparent', plotBackground: 'transparent' };

export type ChartColumn = {
  key: string;
  label: string;
  value: number;
  valueText: string;
  isMuted?: boolean;
};

function renderBar({ bar }: BarChartRenderBarProps<ChartColumn>) {
  const width = Math.min(bar.width, MAX_BAR_WIDTH);
  const height = Math.max(bar.height, MIN_BAR_HEIGHT);
  const center = bar.x + bar.width / 2;
  const top = bar.baselineY - height;
  return (
    <G>
      <Rect
        x={center - width / 2}
        y={top}
        width={width}
        height={height}
        rx={Math.min(radius.small, width / 4, height / 2)}
        fill={bar.raw?.isMuted ? colors.chartMuted : tones.accent.color}
      />
      <Text
        x={center}
        y={top - 6}
        textAnchor="middle"
        fontFamily={fonts.semibold}
        fontSize={typography.label.fontSize}
        fill={colors.text}
      >
        {bar.raw?.valueText}
      </Text>
    </G>
  );
}

/** A bar chart with wrapping labels. It scrolls sideways when its columns do not fit. */
export function ColumnChart(props: { columns: ChartColumn[]; minColumnWidth: number }) {
  const { columns, minColumnWidth } = props;
  const [availableWidth, setAvailableWidth] = useState(0);
  const plotWidth = Math.max(availableWidth, columns.length * minColumnWidth);

  return (
    <ScrollView
      horizontal
      onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}
    >
      <View style={{ width: plotWidth }}>
        <View style={styles.chart}>
          <BarChart
            data={columns}
            xKey="key"
            yKey="value"
            width={plotWidth + PLOT_INSETS.left + PLOT_INSETS.right}
            height={CHART_HEIGHT}
            yDomain={[0, Math.max(...columns.map(({ value }) => value)) || 1]}
            theme={CHART_THEME}
            barWidthRatio={0.8}
            showXAxisLabels={false}
            showYAxisLabels={false}
            showHorizontalGridLines={false}
            formatYLabel={() => ''}
            renderBar={renderBar}
            accessibilityLabel={columns
              .map(({ label, valueText }) => `${label}: ${valueText}`)
              .join(', ')}
          />
        </View>
        <View aria-hidden style={styles.labels}>
          {columns.map(({ key, label }) => (
            <AppText
              key={key}
              variant="small"
              align="center"
              numberOfLines={2}
              style={styles.label}
            >
              {label}
            </AppText>
          ))}
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chart: {
    marginLeft: -PLOT_INSETS.left,
    marginBottom: -PLOT_INSETS.bottom,
    marginTop: spacing.xs,
  },
  labels: { flexDirection: 'row' },
  label: { flex: 1, paddingHorizontal: 1 },
});
