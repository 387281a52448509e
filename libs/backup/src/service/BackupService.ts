import { getToday } from '@hearthfile/domain';
import type { RecoverableItem, Vault } from '@hearthfile/vault';
import { noop, throttle } from 'es-toolkit';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import type { BackupContext, BackupServices, HiddenCategoriesSetting } from '../BackupContext';
import { DriveClient } from '../drive/DriveClient';
import { removeInstallation } from '../engine/removeInstallation';
import { CorruptFileError } from '../format/CorruptFileError';
import { createKeyManager, type KeyManager } from '../keys/createKeyManager';
import { logFailure } from '../logFailure';
import { markPointCorrupt } from '../restore/markPointCorrupt';
import { openPoint } from '../restore/openPoint';
import { recoverDeletedItems } from '../restore/recoverDeletedItems';
import { RestoreError, toRestoreFailure } from '../restore/RestoreFailure';
import type { RestoreOptions } from '../restore/RestoreOptions';
import { restoreVault } from '../restore/restoreVault';
import { BackupSchedule } from './BackupSchedule';
import { type BackupStatus, INITIAL_STATUS } from './BackupStatus';
import { readStoredStatus } from './readStoredStatus';
import { RestorePointIndex } from './RestorePointIndex';
import { runBackup, type RunOptions } from './runBackup';

const HEADER_REFRESH_INTERVAL_MS = 300;

/** The items of a point that are soft-deleted in the vault or absent from it. */
export interface DeletedItems {
  items: RecoverableItem[];
  /** Resolves how many of `itemIds` were recovered. Rejects with `RestoreError`. */
  recoverDeletedItems(itemIds: readonly string[], options?: RestoreOptions): Promise<number>;
}

/** Runs one backup or restore at a time, and publishes their state in `statusStore`. */
export class BackupService {
  readonly statusStore = createStore<BackupStatus>(() => INITIAL_STATUS);
  readonly schedule = new BackupSchedule(this);
  readonly keys: KeyManager;
  private readonly context: BackupContext;
  private readonly pointIndex: RestorePointIndex;
  private readonly runExclusive = pLimit(1);
  private readonly runStatusRefresh = pLimit(1);
  private unsubscribers: (() => void)[] = [];

  constructor(services: BackupServices, vault: Vault, settings: HiddenCategoriesSetting) {
    this.keys = createKeyManager(services, vault, () => this.refreshStatus());
    this.context = {
      services,
      vault,
      settings,
      keys: this.keys,
      drive: new DriveClient(services.cloudDrive),
    };
    this.pointIndex = new RestorePointIndex(this.context);
  }

  /** Starts the schedule for an active app. Resolves after the first run. */
  start(): Promise<void> {
    const handleChange = (): void => {
      this.schedule.handleChange();
      void this.refreshStatus();
    };
    const { vault, settings } = this.context;
    this.unsubscribers = [
      vault.subscribeToChanges(handleChange),
      settings.subscribeToChanges(handleChange),
    ];
    return this.schedule.handleActivation();
  }

  /** Stops the schedule. Resolves when no operation is running. */
  stop(): Promise<void> {
    this.unsubscribers.forEach((unsubscribe) => unsubscribe());
    this.schedule.stopTimers();
    return this.runExclusive(noop);
  }

  /** Never rejects: a failure becomes the status's `pauseReason`. */
  backUpNow(): Promise<void> {
    return this.enqueueBackup({ shouldWriteDailyPoint: true });
  }

  /** Like `backUpNow`, but only lists the drive when no work is pending. */
  resumeBackup(): Promise<void> {
    return this.enqueueBackup({ shouldWriteDailyPoint: false });
  }

  /** Lists the drive, and publishes the points of other phones as their headers arrive. */
  async loadRestorePoints(): Promise<void> {
    const scheduleRefresh = throttle(() => void this.refreshStatus(), HEADER_REFRESH_INTERVAL_MS);
    try {
      await this.context.drive.listFiles();
      await this.pointIndex.loadAllHeaders(scheduleRefresh);
    } finally {
      scheduleRefresh.cancel();
      await this.refreshStatus();
    }
  }

  /** Rejects with `RestoreError`, which means that the vault is unchanged. */
  restoreVault(pointId: string, options: RestoreOptions = {}): Promise<void> {
    return this.enqueueRestore(pointId, async () => {
      await restoreVault(this.context, pointId, options);
      await this.pointIndex.markOfferAnswered().catch(noop);
    });
  }

  /** Rejects with `RestoreError`. */
  listDeletedItems(pointId: string, options: RestoreOptions = {}): Promise<DeletedItems> {
    return this.enqueueRestore(pointId, async () => {
      const point = await openPoint(this.context, pointId, options);
      return {
        items: await this.context.vault.restores.listRecoverableItems(point.rows),
        recoverDeletedItems: (itemIds, recoveryOptions = {}) =>
          this.enqueueRestore(pointId, () =>
            recoverDeletedItems(this.context, point, itemIds, recoveryOptions),
          ),
      };
    });
  }

  async dismissRestoreOffer(): Promise<void> {
    await this.pointIndex.markOfferAnswered();
    await this.refreshStatus();
  }

  /** Deletes every file that another phone wrote. */
  removeOtherBackups(installationId: string): Promise<void> {
    const { vault, drive } = this.context;
    return this.runExclusive(async () => {
      const state = await vault.backupState.getState();
      if (installationId === state.installationId) {
        throw new RangeError(`installationId ${installationId} is this installation`);
      }
      if (!this.statusStore.getState().canRemoveOtherBackups) {
        throw new Error(
          'canRemoveOtherBackups is false: no uploaded point and no completed restore',
        );
      }
      await removeInstallation(this.context, await drive.listFiles(), installationId);
      await drive.listFiles();
      await this.refreshStatus();
    });
  }

  private enqueueBackup(options: RunOptions): Promise<void> {
    return this.runExclusive(async () => {
      const { statusStore, pointIndex } = this;
      const refreshStatus = (): Promise<void> => this.refreshStatus();
      await runBackup({ ...this.context, statusStore, pointIndex, refreshStatus }, options);

      // A vault without a point retries too, because another phone's files may not be listed yet.
      const { pauseReason, isUploadPending } = this.statusStore.getState();
      this.schedule.handleRunEnd(pauseReason !== null || isUploadPending);
    });
  }

  private enqueueRestore<Result>(
    pointId: string,
    operation: () => Promise<Result>,
  ): Promise<Result> {
    return this.runExclusive(async () => {
      try {
        await this.context.vault.backupState.updateState(() => ({
          stagedOn: getToday(),
          stagedPointId: pointId,
        }));
        return await operation();
      } catch (cause) {
        const failure = toRestoreFailure(cause);
        if (cause instanceof CorruptFileError) await markPointCorrupt(this.context, pointId, cause);
        if (failure.code !== 'canceled') await logFailure(this.context.vault, 'restore', cause);
        // The attempt may have found a file to repair, or written a point that waits to upload.
        this.schedule.handleRunEnd(true);
        throw new RestoreError(failure, { cause });
      } finally {
        await this.refreshStatus();
      }
    });
  }

  /** Never rejects: if the vault cannot be read, the next run reports that as its failure. */
  private refreshStatus(): Promise<void> {
    return this.runStatusRefresh(async () => {
      this.statusStore.setState(await readStoredStatus(this.context, this.pointIndex));
    }).catch(noop);
  }
}
