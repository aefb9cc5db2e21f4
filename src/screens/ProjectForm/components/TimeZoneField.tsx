import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/shared/SelectField';
import { getDeviceTimeZone } from '@/domain/dates';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';

const CLOCK_INTERVAL_MS = 30_000;

interface TimeZoneFieldProps {
  value: string;
  onChange: (timeZone: string) => void;
}

/** Offers the phone's zone and the translated ones, because Hermes cannot list time zones. */
export function TimeZoneField({ value, onChange }: TimeZoneFieldProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const now = useNow(CLOCK_INTERVAL_MS);
  const names: Record<string, string> = t('projects.timeZones', { returnObjects: true });
  const timeZones = new Set([getDeviceTimeZone(), value, ...Object.keys(names)]);

  const options = [...timeZones].map((timeZone) => ({
    value: timeZone,
    label: names[timeZone] ?? timeZone.replace(/^.*\//, '').replace(/_/g, ' '),
    description: t('projects.form.localTime', { time: formatTime(now, timeZone) }),
  }));

  return (
    <SelectField
      label={t('projects.form.timeZone')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
