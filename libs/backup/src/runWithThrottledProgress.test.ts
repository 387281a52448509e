import { delay } from 'es-toolkit';

import { runWithThrottledProgress } from './runWithThrottledProgress';

beforeEach(() => jest.useFakeTimers());

/** Reports `completedCounts` at once, in an operation that lasts `durationMs`. */
async function listDeliveredCounts(completedCounts, durationMs) {
  const deliveredCounts = [];
  void runWithThrottledProgress(
    ({ completedCount }) => deliveredCounts.push(completedCount),
    (reportProgress) => {
      completedCounts.forEach((completedCount) => reportProgress({ completedCount }));
      return delay(durationMs);
    },
  );
  await jest.runAllTimersAsync();
  return deliveredCounts;
}

it('delivers the first and the last report of 100 ms', async () => {
  expect(await listDeliveredCounts([1, 2, 3], 101)).toEqual([1, 3]);
});

it('delivers the start of a step at once', async () => {
  expect(await listDeliveredCounts([1, 2, 0], 0)).toEqual([1, 0]);
});

it('delivers nothing after the operation has ended', async () => {
  expect(await listDeliveredCounts([1, 2], 99)).toEqual([1]);
});
