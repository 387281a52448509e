import { setImmediate } from 'node:timers/promises';

import type { TestPhone } from './createTestPhone';

/** Resolves after a turn of the event loop in which the app has no statement running. */
export async function waitForIdleDatabase({ services: { sqlDatabase } }: TestPhone): Promise<void> {
  const { execute, executeBatch } = sqlDatabase;
  const spies = { execute: jest.fn(execute), executeBatch: jest.fn(executeBatch) };
  Object.assign(sqlDatabase, spies);
  do {
    Object.values(spies).forEach((spy) => spy.mockClear());
    // Statements run in order, so an empty batch resolves after those that are running.
    await executeBatch([]);
    await setImmediate();
  } while (Object.values(spies).some((spy) => spy.mock.calls.length > 0));
  Object.assign(sqlDatabase, { execute, executeBatch });
}
