import { install as installFakeClock } from '@sinonjs/fake-timers';

/** Fixes `Date` at `now` while `operation` runs, where Jest's fake clock is not available. */
export async function runAtTime(now: Date, operation: () => Promise<void>): Promise<void> {
  const clock = installFakeClock({ now, toFake: ['Date'] });
  await operation().finally(() => clock.uninstall());
}
