import { throttle } from '../throttle';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a burst runs the task once at the start and once after the interval', async () => {
  const task = jest.fn(async () => {});
  const { run } = throttle(1000, task);
  for (let index = 0; index < 5; index++) run();
  expect(task).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(5000);
  expect(task).toHaveBeenCalledTimes(2);
});

test('cancel drops the queued call', async () => {
  const task = jest.fn(async () => {});
  const { run, cancel } = throttle(1000, task);
  run();
  run();
  cancel();
  await jest.advanceTimersByTimeAsync(5000);
  expect(task).toHaveBeenCalledTimes(1);
});
