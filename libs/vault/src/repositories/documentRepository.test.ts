import { readdirSync, writeFileSync } from 'node:fs';

import { buildDocument, buildEvent, buildProfile, buildRecord } from '@hearthfile/test/builders';
import { createTestVault } from '@hearthfile/test/createTestVault';
import sharp from 'sharp';

const FIRST_PAGE = { offset: 0, limit: 10 };

async function createVaultWithDocument(draft) {
  const testVault = await createTestVault();
  const { vault, profileId } = testVault;
  const record = await vault.records.saveRecord(buildRecord(profileId, { attachments: [draft] }));
  const [document] = await vault.documents.listAttachments(profileId);
  return { ...testVault, record, document };
}

async function buildPhoto() {
  const image = sharp({ create: { width: 2400, height: 1200, channels: 3, background: 'teal' } });
  return buildDocument(await image.jpeg().toBuffer());
}

it('lists a file that two records share once', async () => {
  const { vault, profileId } = await createVaultWithDocument(buildDocument('doses'));

  await vault.records.saveRecord(buildRecord(profileId, { attachments: [buildDocument('doses')] }));

  expect(await vault.documents.listDocuments(null, FIRST_PAGE)).toHaveLength(1);
});

it('lists no document of another profile', async () => {
  const { vault } = await createVaultWithDocument(buildDocument('front'));
  const sibling = await vault.profiles.saveProfile(buildProfile({ name: 'Leo Rivera' }));

  expect(await vault.documents.listDocuments(sibling.id, FIRST_PAGE)).toEqual([]);
});

it('does not list a profile photo', async () => {
  const { vault } = await createTestVault();

  await vault.profiles.saveProfile(buildProfile({ photo: buildDocument('portrait') }));

  expect(await vault.documents.listDocuments(null, FIRST_PAGE)).toEqual([]);
});

it('links the attachment of an event to that event', async () => {
  const { vault, profileId } = await createTestVault();

  const event = await vault.events.saveEvent(
    buildEvent(profileId, { attachments: [buildDocument('x-ray')] }),
  );

  expect(await vault.documents.listDocuments(null, FIRST_PAGE)).toMatchObject([
    { eventId: event.id, eventKind: 'fall' },
  ]);
});

it('finds the record that already holds a file', async () => {
  const { vault, record, document } = await createVaultWithDocument(buildDocument('front'));

  expect(await vault.documents.findDocumentsBySha256(document.sha256)).toMatchObject([
    { recordId: record.id },
  ]);
});

it('finds no record for a file that was deleted', async () => {
  const { vault, document } = await createVaultWithDocument(buildDocument('front'));

  await vault.deletions.deleteDocument(document.id);

  expect(await vault.documents.findDocumentsBySha256(document.sha256)).toEqual([]);
});

it('repairs a damaged file when it is attached again', async () => {
  const draft = buildDocument('front');
  const { phone, vault, profileId, document } = await createVaultWithDocument(draft);
  writeFileSync(`${phone.rootDirectory}/data/vault/originals/${document.sha256}`, 'damaged');

  await vault.records.saveRecord(buildRecord(profileId, { attachments: [draft] }));

  expect(await vault.documents.readOriginal(document)).toEqual(draft.bytes);
});

it('renders a thumbnail of 720 px', async () => {
  const { vault, document } = await createVaultWithDocument(await buildPhoto());

  const thumbnail = await vault.documents.readThumbnail(document);

  expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 720, height: 360 });
});

it('leaves no plaintext copy after rendering a thumbnail', async () => {
  const { phone, vault, document } = await createVaultWithDocument(await buildPhoto());

  await vault.documents.readThumbnail(document);

  expect(readdirSync(`${phone.rootDirectory}/cache`)).toEqual([]);
});
