import { shouldLock } from './shouldLock';

it.each([
  { elapsedSeconds: 0, autoLockSeconds: 0, isSystemActivity: false, expected: true },
  { elapsedSeconds: 59, autoLockSeconds: 60, isSystemActivity: false, expected: false },
  { elapsedSeconds: 60, autoLockSeconds: 60, isSystemActivity: false, expected: true },
  { elapsedSeconds: -1, autoLockSeconds: 300, isSystemActivity: false, expected: true },
  { elapsedSeconds: 299, autoLockSeconds: 0, isSystemActivity: true, expected: false },
  { elapsedSeconds: 300, autoLockSeconds: 0, isSystemActivity: true, expected: true },
])(
  'returns $expected after $elapsedSeconds s with autoLockSeconds $autoLockSeconds and isSystemActivity $isSystemActivity',
  ({ elapsedSeconds, autoLockSeconds, isSystemActivity, expected }) => {
    const period = { startTimeMs: 0, isSystemActivity };

    expect(shouldLock(period, elapsedSeconds * 1000, autoLockSeconds)).toBe(expected);
  },
);
