import { createDecipheriv, createHmac, hkdfSync } from 'node:crypto';
import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  addRecord,
  createBackupPhone,
  createFamilyPhone,
  createPoint,
  getDrivePath,
  listDriveFiles,
  PASSPORT_SCAN,
  readVaultContents,
} from '@hearthfile/test/backup';
import { buildDocument, buildEvent } from '@hearthfile/test/builders';

const FIXTURE_DIRECTORY = join(__dirname, '../../../../test/backup/fixtures/version1');

/** Follows docs/backup-format.md with Node's crypto module, and shares no code with the app. */
function createReferenceReader(phone, keyBytes, manifestName) {
  const deriveKey = (info) => Buffer.from(hkdfSync('sha256', keyBytes, '', info, 32));
  const readFile = (name) => readFileSync(getDrivePath(phone, name));

  function decryptBytes(bytes, associatedData) {
    const decipher = createDecipheriv(
      'aes-256-gcm',
      deriveKey('hearthfile/v1/backup-encryption'),
      bytes.subarray(0, 12),
    );
    decipher.setAAD(Buffer.from(associatedData)).setAuthTag(bytes.subarray(-16));
    return Buffer.concat([decipher.update(bytes.subarray(12, -16)), decipher.final()]);
  }

  function readContent(sha256, byteSize) {
    const chunks = Array.from({ length: Math.ceil(byteSize / 1_048_576) }, (_item, index) => {
      const hmac = createHmac('sha256', deriveKey('hearthfile/v1/backup-names'));
      const name = `${manifestName.split('.')[0]}.${hmac.update(`${sha256}:${index}`).digest('hex')}.chunk`;
      return decryptBytes(readFile(name), name);
    });
    return Buffer.concat(chunks);
  }

  const manifest = readFile(manifestName);
  const headerLength = manifest.indexOf('\n');
  const body = JSON.parse(
    decryptBytes(manifest.subarray(headerLength + 1), manifest.subarray(0, headerLength)),
  );
  const shards = body.shards.map(({ sha256, byteSize }) =>
    JSON.parse(readContent(sha256, byteSize)),
  );
  return { shards, readContent };
}

it('restores the committed version 1 backup with its recovery code', async () => {
  const { pointId, keyId, recoveryCode, expectedContents } = JSON.parse(
    readFileSync(join(FIXTURE_DIRECTORY, 'fixture.json')),
  );
  const phone = await createBackupPhone();
  cpSync(join(FIXTURE_DIRECTORY, 'drive'), phone.driveDirectory, { recursive: true });

  await phone.backup.keys.importRecoveryCode(recoveryCode, keyId);
  await phone.backup.restoreVault(pointId);

  expect(await readVaultContents(phone)).toMatchObject(expectedContents);
});

it('writes a document of several chunks as the format document describes', async () => {
  const phone = await createFamilyPhone();
  const bytes = await phone.services.crypto.generateRandomBytes(1_500_000);
  await addRecord(phone, { attachments: [buildDocument(bytes, { fileName: 'Large.jpg' })] });
  const pointId = await createPoint(phone);
  const { keyBytes } = await phone.backup.keys.loadCurrentKey();

  const { shards, readContent } = createReferenceReader(phone, keyBytes, pointId);

  const document = shards
    .flatMap((shard) => shard.documents)
    .find(({ fileName }) => fileName === 'Large.jpg');
  expect(readContent(document.sha256, document.sizeBytes).equals(bytes)).toBe(true);
});

it('puts no name, value, id, hash or document byte in the names or contents of its files', async () => {
  const phone = await createFamilyPhone();
  await addRecord(phone, {
    values: { surname: 'Rivera', passportNumber: 'XQH123456789' },
    notes: 'In the blue safe',
    attachments: [buildDocument('visa scan', { ocrText: 'REPUBLIC OF UTOPIA' })],
  });
  await phone.vault.events.saveEvent(
    buildEvent(phone.profileId, { notes: 'Slipped on the stairs' }),
  );
  phone.settings.setHiddenCategories(['school']);
  await createPoint(phone);

  const driveBytes = Buffer.concat(
    listDriveFiles(phone).flatMap((name) => [
      Buffer.from(name),
      readFileSync(getDrivePath(phone, name)),
    ]),
  );

  const secrets = [
    'Rivera',
    'XQH123456789',
    'blue safe',
    'UTOPIA',
    'stairs',
    'school',
    'passport',
    'Passport.jpg',
    'visa scan',
    '2031-04-03',
    phone.profileId,
    PASSPORT_SCAN.sha256,
  ];
  const encodedSecrets = secrets.flatMap((secret) =>
    ['utf8', 'hex', 'base64url'].map((encoding) => Buffer.from(secret).toString(encoding)),
  );
  expect(encodedSecrets.filter((secret) => driveBytes.includes(secret))).toEqual([]);
});
