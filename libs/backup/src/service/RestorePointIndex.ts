import { isDeviceError } from '@hearthfile/device';
import type { BackupState, LocalPoint, PointHeader } from '@hearthfile/vault';
import { groupBy, noop, orderBy, sortBy, union, uniqBy } from 'es-toolkit';

import type { BackupContext } from '../BackupContext';
import { RECENT_POINT_COUNT } from '../engine/retention';
import { CorruptFileError } from '../format/CorruptFileError';
import { formatManifestName, parseManifestName, type PointReference } from '../format/fileNames';
import { NewerVersionError, parseManifest } from '../format/manifest';

export type RestorePointState =
  | 'available'
  | 'waitingToUpload'
  | 'corrupt'
  | 'notSynced'
  | 'newerVersion'
  /** Another phone's point whose manifest was not requested yet, or could not be downloaded. */
  | 'notLoaded';

export interface RestorePoint extends PointReference {
  kind: 'recent' | 'daily';
  state: RestorePointState;
  isFromThisPhone: boolean;
  isPreRestore: boolean;
  /** Null while the manifest is not loaded, and when it cannot be parsed. */
  header: PointHeader | null;
}

type ManifestSummary = Pick<RestorePoint, 'state' | 'header'>;

/** Highest sequence first. */
function parseManifestNames(names: Iterable<string>): PointReference[] {
  const references = [...names].flatMap((name) => parseManifestName(name) ?? []);
  return orderBy(references, ['sequence'], ['desc']);
}

/** The points of all phones on the drive. Caches the headers of other phones' manifests. */
export class RestorePointIndex {
  private readonly summariesById = new Map<string, ManifestSummary>();
  private readonly context: BackupContext;

  constructor(context: BackupContext) {
    this.context = context;
  }

  /** By installation, each newest first. Before the first listing, holds this phone's points. */
  listPoints(
    { installationId, corruptPointIds }: BackupState,
    localPoints: readonly LocalPoint[],
  ): RestorePoint[] {
    const localPointsById = new Map(
      localPoints.map((point) => [formatManifestName(installationId, point.sequence), point]),
    );
    // An own manifest without a record is pruned, or is from an interrupted backup.
    const references = parseManifestNames(
      (this.context.drive.latestListing ?? localPointsById).keys(),
    ).filter(
      (reference) =>
        reference.installationId !== installationId || localPointsById.has(reference.id),
    );

    return Object.values(groupBy(references, (reference) => reference.installationId)).flatMap(
      (group) =>
        group.map((reference, index) => {
          const localPoint = localPointsById.get(reference.id);
          const { state, header } = this.getSummary(reference.id, localPoint);
          return {
            ...reference,
            kind: index < RECENT_POINT_COUNT ? 'recent' : 'daily',
            state: corruptPointIds.includes(reference.id) ? 'corrupt' : state,
            isFromThisPhone: localPoint !== undefined,
            isPreRestore: localPoint?.isPreRestore ?? false,
            header,
          };
        }),
    );
  }

  /** Loads the newest header of each phone whose restore offer is open. A failure leaves it out. */
  async loadOfferedHeaders(): Promise<void> {
    const { answeredInstallationIds } = await this.context.vault.backupState.getState();
    const references = uniqBy(
      await this.listOtherPhonesPoints(),
      (reference) => reference.installationId,
    ).filter((reference) => !answeredInstallationIds.includes(reference.installationId));
    await this.context.drive.runTransfers(references, ({ id }) => this.loadHeader(id)).catch(noop);
  }

  /** Loads the headers of all other phones, newest first, calling `onLoad` after each. */
  async loadAllHeaders(onLoad: () => void): Promise<void> {
    // A failure stops the remaining transfers, so a manifest that failed before is requested last.
    const references = sortBy(await this.listOtherPhonesPoints(), [
      ({ id }) => Number(this.summariesById.has(id)),
    ]);
    await this.context.drive.runTransfers(references, async ({ id }) => {
      await this.loadHeader(id);
      onLoad();
    });
  }

  /** Ends the restore offer for every phone in the latest listing. */
  async markOfferAnswered(): Promise<void> {
    const installationIds = (await this.listOtherPhonesPoints()).map(
      (reference) => reference.installationId,
    );
    await this.context.vault.backupState.updateState((state) => ({
      answeredInstallationIds: union(state.answeredInstallationIds, installationIds),
    }));
  }

  private async listOtherPhonesPoints(): Promise<PointReference[]> {
    const { installationId } = await this.context.vault.backupState.getState();
    const references = parseManifestNames(this.context.drive.latestListing?.keys() ?? []);
    return references.filter((reference) => reference.installationId !== installationId);
  }

  private getSummary(pointId: string, localPoint: LocalPoint | undefined): ManifestSummary {
    if (!localPoint) return this.summariesById.get(pointId) ?? { state: 'notLoaded', header: null };
    return {
      state: localPoint.isUploaded ? 'available' : 'waitingToUpload',
      header: localPoint.header,
    };
  }

  private async loadHeader(pointId: string): Promise<void> {
    if (this.summariesById.get(pointId)?.header) return;
    try {
      this.summariesById.set(pointId, await this.downloadSummary(pointId));
    } catch (error) {
      this.summariesById.set(pointId, { state: 'notLoaded', header: null });
      throw error;
    }
  }

  private async downloadSummary(pointId: string): Promise<ManifestSummary> {
    const { services, drive } = this.context;
    try {
      const { header } = await parseManifest(
        services.crypto,
        pointId,
        await drive.getFile(pointId),
      );
      return { state: 'available', header };
    } catch (error) {
      if (error instanceof CorruptFileError) return { state: 'corrupt', header: null };
      if (error instanceof NewerVersionError) return { state: 'newerVersion', header: null };
      if (isDeviceError(error, 'notFound')) return { state: 'notSynced', header: null };
      throw error;
    }
  }
}
