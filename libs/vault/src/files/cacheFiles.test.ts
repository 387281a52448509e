import { readdirSync } from 'node:fs';

import { createTestPhone } from '@hearthfile/test/createTestPhone';

import { clearCache, createCacheFile, toSafeFileName } from './cacheFiles';

it.each([
  ['Sample Child - Records - 2027-01-09.pdf', 'Sample Child - Records - 2027-01-09.pdf'],
  ['Apt #4 / 100%.pdf', 'Apt -4 - 100-.pdf'],
  ['../李明.pdf', '--李明.pdf'],
  [
    `${'a'.repeat(80)} - Records - 2027-01-09.pdf`,
    `${'a'.repeat(20)}…${'a'.repeat(12)} - Records - 2027-01-09.pdf`,
  ],
])('converts fileName %s to %s', (fileName, expected) => {
  expect(toSafeFileName(fileName)).toBe(expected);
});

it('clears the copies that an earlier launch left', async () => {
  const { services, rootDirectory } = createTestPhone();
  await createCacheFile(services, 'Passport.jpg', new Uint8Array(8));

  await clearCache(services);

  expect(readdirSync(`${rootDirectory}/cache`)).toEqual([]);
});
