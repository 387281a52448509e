import { type CloudDrive, DeviceError, isDeviceError } from '@hearthfile/device';
import pLimit from 'p-limit';

import type { Listing } from './listing';

const TIMEOUT_MS = 30_000;
const MAX_CONCURRENCY = 4;

/** Adds a timeout to every call of a `CloudDrive`, and limits concurrent transfers. */
export class DriveClient {
  /** Null until a `listFiles` call succeeds. */
  latestListing: Listing | null = null;
  private concurrency = MAX_CONCURRENCY;
  private readonly cloudDrive: CloudDrive;

  constructor(cloudDrive: CloudDrive) {
    this.cloudDrive = cloudDrive;
  }

  async listFiles(): Promise<Listing> {
    const entries = await this.enforceTimeout('list', this.cloudDrive.list());
    this.latestListing = new Map(entries.map((entry) => [entry.name, entry]));
    return this.latestListing;
  }

  putFile(name: string, bytes: Uint8Array): Promise<void> {
    return this.enforceTimeout('put', this.cloudDrive.put(name, bytes));
  }

  getFile(name: string): Promise<Uint8Array> {
    return this.enforceTimeout('get', this.cloudDrive.get(name));
  }

  deleteFile(name: string): Promise<void> {
    return this.enforceTimeout('delete', this.cloudDrive.delete(name));
  }

  /**
   * Runs `transferItem` for a few items at a time, and starts no more after a failure.
   * Settles only when none is running, so a transfer never overlaps the next operation.
   */
  async runTransfers<Item>(
    items: readonly Item[],
    transferItem: (item: Item) => Promise<void>,
  ): Promise<void> {
    const errors: unknown[] = [];
    await pLimit(this.concurrency).map(items, async (item) => {
      if (errors.length === 0) await transferItem(item).catch((error) => errors.push(error));
    });
    if (errors.length > 0) throw errors[0];
  }

  private async enforceTimeout<Result>(
    methodName: keyof CloudDrive,
    call: Promise<Result>,
  ): Promise<Result> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise<never>((_resolve, reject) => {
      const message = `${methodName} exceeded TIMEOUT_MS ${TIMEOUT_MS}`;
      timer = setTimeout(() => reject(new DeviceError('timeout', message)), TIMEOUT_MS);
    });
    try {
      return await Promise.race([call, timeout]);
    } catch (error) {
      // One 1 MiB chunk at a time fits TIMEOUT_MS on a 300 kbit/s link.
      if (isDeviceError(error, 'timeout')) this.concurrency = 1;
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }
}
