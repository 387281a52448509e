import { debounce } from 'es-toolkit';

const CHANGE_DEBOUNCE_MS = 60_000;
const RETRY_INTERVAL_MS = 30_000;

/** Neither method rejects. */
interface ScheduledActions {
  /** Does pending work, and writes the day's point if it has none. */
  backUpNow(): Promise<void>;
  /** Lists the drive, and does only the work that is pending. */
  resumeBackup(): Promise<void>;
}

/** Decides when a backup runs. Holds only timers: the pending state is stored in the vault. */
export class BackupSchedule {
  private isAppActive = false;
  private readonly actions: ScheduledActions;
  private readonly scheduleBackup = debounce(
    () => void this.actions.backUpNow(),
    CHANGE_DEBOUNCE_MS,
  );
  private readonly scheduleRetry = debounce(
    () => void this.actions.resumeBackup(),
    RETRY_INTERVAL_MS,
  );

  constructor(actions: ScheduledActions) {
    this.actions = actions;
  }

  handleChange(): void {
    this.scheduleBackup();
  }

  handleActivation(): Promise<void> {
    this.isAppActive = true;
    return this.actions.resumeBackup();
  }

  handleBackground(): Promise<void> {
    this.stopTimers();
    return this.actions.backUpNow();
  }

  handleRunEnd(shouldRetry: boolean): void {
    if (shouldRetry && this.isAppActive) this.scheduleRetry();
    else this.scheduleRetry.cancel();
  }

  stopTimers(): void {
    this.isAppActive = false;
    this.scheduleBackup.cancel();
    this.scheduleRetry.cancel();
  }
}
