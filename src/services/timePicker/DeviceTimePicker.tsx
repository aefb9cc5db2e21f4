import { lightFormat } from 'date-fns/lightFormat';
import DatePicker from 'react-native-date-picker';

import type { TimePickerProps } from './types';

// A fixed date without a clock change, on which every wall-clock time exists once.
const REFERENCE_DATE = '2025-01-15';

export function DeviceTimePicker({ value, onChange, ...props }: TimePickerProps) {
  return (
    <DatePicker
      {...props}
      mode="time"
      theme="light"
      date={new Date(`${REFERENCE_DATE}T${value}:00`)}
      onDateChange={(date) => onChange(lightFormat(date, 'HH:mm'))}
    />
  );
}
