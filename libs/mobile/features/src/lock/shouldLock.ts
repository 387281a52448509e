/** How long a camera, picker or share sheet that the app opened may keep the vault unlocked. */
const SYSTEM_ACTIVITY_TIMEOUT_SECONDS = 300;

export interface BackgroundPeriod {
  startTimeMs: number;
  /** True when the app was sent to the background by an activity that it opened itself. */
  isSystemActivity: boolean;
}

/** A clock that moved backwards locks, because the elapsed time is unknown. */
export function shouldLock(
  { startTimeMs, isSystemActivity }: BackgroundPeriod,
  nowMs: number,
  autoLockSeconds: number,
): boolean {
  const elapsedSeconds = (nowMs - startTimeMs) / 1000;
  const timeoutSeconds = isSystemActivity ? SYSTEM_ACTIVITY_TIMEOUT_SECONDS : autoLockSeconds;
  return elapsedSeconds < 0 || elapsedSeconds >= timeoutSeconds;
}
