import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateRange } from '@/domain/dates';

import { Chip } from './Chip';
import { DateRangeSheet } from './DateField';

interface DateRangeChipsProps<Preset> {
  presets: { value: Preset; label: string }[];
  value: Preset | DateRange;
  timeZone: string;
  isOnSurface?: boolean;
  onChange: (value: Preset | DateRange) => void;
}

/** A chip for each preset, and one that opens a calendar. The parent lays them out. */
export function DateRangeChips<Preset extends string>(props: DateRangeChipsProps<Preset>) {
  const { presets, value, timeZone, isOnSurface, onChange } = props;
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const customRange = typeof value === 'string' ? null : value;

  return (
    <>
      {presets.map((preset) => (
        <Chip
          key={preset.value}
          label={preset.label}
          isSelected={preset.value === value}
          isOnSurface={isOnSurface}
          onPress={() => onChange(preset.value)}
        />
      ))}
      <Chip
        label={t('reports.range.custom')}
        isSelected={customRange !== null}
        isOnSurface={isOnSurface}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DateRangeSheet
          title={t('reports.range.choose')}
          value={customRange}
          timeZone={timeZone}
          onChange={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
