import { render } from '@testing-library/react-native';
import DatePicker from 'react-native-date-picker';

import { DeviceTimePicker } from '../DeviceTimePicker';

jest.mock('react-native-date-picker', () => jest.fn(() => null));

function renderPicker(onChange = jest.fn()) {
  render(
    <DeviceTimePicker value="02:30" locale="es" accessibilityLabel="Hora" onChange={onChange} />,
  );
  return DatePicker.mock.lastCall[0];
}

test("shows the wall-clock time in the user's locale", () => {
  const { date, mode, locale } = renderPicker();
  expect([date.getHours(), date.getMinutes(), mode, locale]).toEqual([2, 30, 'time', 'es']);
});

test('reports a picked time as HH:mm', () => {
  const onChange = jest.fn();
  renderPicker(onChange).onDateChange(new Date(2025, 0, 15, 18, 5));
  expect(onChange).toHaveBeenCalledWith('18:05');
});
