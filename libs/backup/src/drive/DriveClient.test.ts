import { delay, noop, range } from 'es-toolkit';

import { DriveClient } from './DriveClient';

const UNRESPONSIVE_DRIVE = { get: () => new Promise(noop) };

beforeEach(() => jest.useFakeTimers());

async function measureConcurrency(drive) {
  const transferItem = jest.fn(() => new Promise(noop));
  void drive.runTransfers(range(10), transferItem);
  await jest.advanceTimersByTimeAsync(0);
  return transferItem.mock.calls.length;
}

it('rejects a call with timeout after 30 s', async () => {
  const onRejection = jest.fn();
  new DriveClient(UNRESPONSIVE_DRIVE).getFile('a.chunk').catch(onRejection);

  await jest.advanceTimersByTimeAsync(29_999);
  expect(onRejection).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onRejection).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});

it('runs four transfers at a time', async () => {
  expect(await measureConcurrency(new DriveClient(UNRESPONSIVE_DRIVE))).toBe(4);
});

it('runs one transfer at a time after a timeout', async () => {
  const drive = new DriveClient(UNRESPONSIVE_DRIVE);
  drive.getFile('a.chunk').catch(noop);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(await measureConcurrency(drive)).toBe(1);
});

it('finishes the running transfers after a failure, and starts no other', async () => {
  const events = [];
  const transfers = new DriveClient(UNRESPONSIVE_DRIVE).runTransfers(range(10), async (index) => {
    if (index === 3) throw new Error('rejected');
    await delay(1_000);
    events.push(index);
  });
  transfers.catch((error) => events.push(error.message));

  await jest.runAllTimersAsync();

  expect(events).toEqual([0, 1, 2, 'rejected']);
});
