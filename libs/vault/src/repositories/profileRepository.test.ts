import { buildDocument, buildProfile, buildRecord } from '@hearthfile/test/builders';
import { createTestVault } from '@hearthfile/test/createTestVault';

it('counts the records of a profile', async () => {
  const { vault, profileId } = await createTestVault();

  await vault.records.saveRecords([buildRecord(profileId), buildRecord(profileId)]);

  expect(await vault.profiles.listProfiles()).toMatchObject([{ recordCount: 2 }]);
});

it.each([
  ['keeps', buildDocument('first', { fileName: 'first.jpg' }), { fileName: 'first.jpg' }],
  ['replaces', buildDocument('second', { fileName: 'second.jpg' }), { fileName: 'second.jpg' }],
  ['removes', null, null],
])('%s the photo', async (_verb, nextPhoto, expectedPhoto) => {
  const { vault, profileId } = await createTestVault();
  const firstPhoto = buildDocument('first', { fileName: 'first.jpg' });
  await vault.profiles.saveProfile(buildProfile({ id: profileId, photo: firstPhoto }));

  await vault.profiles.saveProfile(buildProfile({ id: profileId, photo: nextPhoto }));

  expect(await vault.profiles.listProfiles()).toMatchObject([{ photo: expectedPhoto }]);
});
