import { onlineManager } from '@tanstack/react-query';

import { getBackoffMs, startSyncWorker } from '../syncWorker';

let worker;

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  worker?.stop();
  onlineManager.setOnline(true);
  jest.useRealTimers();
});

test.each([
  [1, 2_000],
  [2, 4_000],
  [5, 32_000],
  [50, 300_000],
])('backs off after failure %i for between half and all of %i ms', (failureCount, ceilingMs) => {
  const backoffMs = getBackoffMs(failureCount);

  expect(backoffMs).toBeGreaterThanOrEqual(ceilingMs / 2);
  expect(backoffMs).toBeLessThanOrEqual(ceilingMs);
});

test('retries a failed task until it succeeds', async () => {
  const failure = new Error('503');
  const task = jest.fn().mockRejectedValueOnce(failure).mockRejectedValueOnce(failure);

  worker = startSyncWorker(task);
  await jest.runAllTimersAsync();

  expect(task).toHaveBeenCalledTimes(3);
});

test('waits for a connection', async () => {
  const task = jest.fn();
  onlineManager.setOnline(false);
  worker = startSyncWorker(task);
  await worker.run();
  expect(task).not.toHaveBeenCalled();

  onlineManager.setOnline(true);

  expect(task).toHaveBeenCalledTimes(1);
});

test('runs once more for any number of requests made during a run', async () => {
  const task = jest.fn();
  worker = startSyncWorker(task);

  await Promise.all([worker.run(), worker.run(), worker.run()]);

  expect(task).toHaveBeenCalledTimes(2);
});

test('does not retry after it has stopped', async () => {
  const task = jest.fn().mockRejectedValue(new Error('503'));
  worker = startSyncWorker(task);

  worker.stop();
  await jest.runAllTimersAsync();

  expect(task).toHaveBeenCalledTimes(1);
});
