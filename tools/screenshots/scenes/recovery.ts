import { readFileSync } from 'node:fs';

import { getSamplePath } from '@hearthfile/dev/samples/getSamplePath';
import { ENCRYPTION_OVERHEAD_BYTE_COUNT } from '@hearthfile/device';
import { buildDocument } from '@hearthfile/test/builders';
import { getControl, tapButtons, waitForText } from '@hearthfile/test/e2e/support/actions';
import type { PastBackup } from '@hearthfile/test/e2e/support/backUpSampleFamily';
import type { BrowserPhone } from '@hearthfile/test/e2e/support/BrowserPhone';
import type { Vault } from '@hearthfile/vault';

import { deleteItems, openRestorePoints, tapNewestPoint } from '../restorePointSteps';
import type { Scene, SceneContext, Scenes } from '../Scene';

const DISCHARGE_SUMMARY = buildDocument(readFileSync(getSamplePath('discharge-summary.pdf')));

async function openDeletedItems(
  context: SceneContext,
  changeVault?: PastBackup['changeVault'],
): Promise<void> {
  await openRestorePoints(context, [{ ageMinutes: 2, changeVault }]);
  await tapNewestPoint(context.page);
  await tapButtons(context.page, 'Bring back only deleted items');
}

async function deleteItemsAndDocument(vault: Vault): Promise<void> {
  await deleteItems(vault);
  for (const { id } of await vault.documents.findDocumentsBySha256(DISCHARGE_SUMMARY.sha256)) {
    await vault.deletions.deleteDocument(id);
  }
}

async function corruptDocumentChunk({ services: { cloudDrive } }: BrowserPhone): Promise<void> {
  const chunkByteSize = DISCHARGE_SUMMARY.bytes.length + ENCRYPTION_OVERHEAD_BYTE_COUNT;
  for (const { name, byteSize } of await cloudDrive.list()) {
    if (byteSize === chunkByteSize) await cloudDrive.put(name, new Uint8Array(byteSize));
  }
}

/** Recovers a document whose chunk is corrupt, together with `otherItemNames`. */
function createDamagedDocumentScene(otherItemNames: string[]): Scene {
  return async (context) => {
    const { page, phone } = context;
    await openDeletedItems(context, deleteItemsAndDocument);
    await corruptDocumentChunk(phone);
    for (const name of ['Discharge summary.pdf', ...otherItemNames]) {
      await getControl(page, 'checkbox', name).click();
    }
    await tapButtons(page, 'Bring back');
    await waitForText(page, '1 document can’t be restored');
  };
}

export const scenes: Scenes = {
  'deleted-items': async (context) => {
    await openDeletedItems(context, deleteItems);
    await getControl(context.page, 'checkbox', 'Passport').click();
  },

  empty: async (context) => {
    await openDeletedItems(context);
    await waitForText(context.page, 'Nothing to bring back');
  },

  'only-item-damaged': createDamagedDocumentScene([]),
  'one-item-damaged': createDamagedDocumentScene(['Passport']),
};
