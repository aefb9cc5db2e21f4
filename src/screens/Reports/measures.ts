import type { HaulFigures } from '@/hooks/useReport';
import { MISSING_FIGURE, type Formatter } from '@/i18n/formatter';

interface MeasureDefinition {
  getValue: (figures: HaulFigures) => number | null;
  formatValue: (value: number, format: Formatter) => string;
}

const formatCount = (value: number, format: Formatter) => format.formatNumber(Math.round(value));
const formatSeconds = (value: number, format: Formatter) => format.formatDuration(value);

/** The figures by which fleets and trucks are compared. Labels are `reports.measure.<key>`. */
export const MEASURES = {
  loads: { getValue: (figures) => figures.loadCount, formatValue: formatCount },
  tons: { getValue: (figures) => Number(figures.tons), formatValue: formatCount },
  cubicYards: { getValue: (figures) => Number(figures.cubicYards), formatValue: formatCount },
  wait: { getValue: (figures) => figures.averageWaitSeconds, formatValue: formatSeconds },
  haul: { getValue: (figures) => figures.averageHaulSeconds, formatValue: formatSeconds },
  cycle: { getValue: (figures) => figures.averageCycleSeconds, formatValue: formatSeconds },
  efficiency: {
    getValue: (figures) => figures.efficiencyPercent,
    formatValue: (value, format) => format.formatNumber(value / 100, { style: 'percent' }),
  },
  loadsPerHour: {
    getValue: (figures) => figures.loadsPerTruckHour,
    formatValue: (value, format) =>
      format.formatNumber(value, { minimumFractionDigits: 1, maximumFractionDigits: 1 }),
  },
} satisfies Record<string, MeasureDefinition>;

export type Measure = keyof typeof MEASURES;

export function formatMeasure(measure: Measure, figures: HaulFigures, format: Formatter): string {
  const { getValue, formatValue } = MEASURES[measure];
  const value = getValue(figures);
  return value === null ? MISSING_FIGURE : formatValue(value, format);
}

/** Returns `items` from the highest value to the lowest, with missing values last. */
export function sortByMeasure<Item extends HaulFigures>(items: Item[], measure: Measure): Item[] {
  const { getValue } = MEASURES[measure];
  return [...items].sort((a, b) => (getValue(b) ?? -1) - (getValue(a) ?? -1));
}
