export interface TimePickerProps {
  /** A wall-clock time as `HH:mm`. */
  value: string;
  locale: string;
  accessibilityLabel: string;
  onChange: (value: string) => void;
}
