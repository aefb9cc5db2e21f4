import { getPresetRange } from '../datePresets';

test.each([
  ['today', '2026-03-04', '2026-03-04', '2026-03-04'],
  ['last7Days', '2026-03-04', '2026-02-26', '2026-03-04'],
  ['lastWeek', '2026-03-09', '2026-03-02', '2026-03-08'],
  ['lastWeek', '2026-03-08', '2026-02-23', '2026-03-01'],
  ['thisMonth', '2026-03-04', '2026-03-01', '2026-03-04'],
  ['lastMonth', '2026-03-31', '2026-02-01', '2026-02-28'],
  ['lastMonth', '2026-01-01', '2025-12-01', '2025-12-31'],
] as const)('%s on %s runs from %s to %s', (preset, today, start, end) => {
  expect(getPresetRange(preset, today)).toEqual({ start, end });
});
