import { createTestPhone } from '@hearthfile/test/createTestPhone';
import sharp from 'sharp';

import { getSamplePath } from '../../samples/getSamplePath';
import { writeCacheImage } from '../writeCacheImage';
import { createTextRecognizer } from './createTextRecognizer';

async function recognizeWords(image) {
  const { rootDirectory } = createTestPhone();
  const imagePath = await writeCacheImage(rootDirectory, await image.toBuffer());
  const lines = await createTextRecognizer(rootDirectory).recognizeText(imagePath);
  return lines.flatMap(({ words }) => words.map(({ text }) => text));
}

it.each([12, 90, 180])('reads a card that is rotated by %i degrees', async (angleDegrees) => {
  expect(
    await recognizeWords(sharp(getSamplePath('membership-card.jpg')).rotate(angleDegrees)),
  ).toContain('00731942');
});

it('reads light text on a dark background', async () => {
  expect(await recognizeWords(sharp(getSamplePath('membership-card.jpg')).negate())).toContain(
    '00731942',
  );
});

it('reads the fillers of a machine-readable zone', async () => {
  expect(await recognizeWords(sharp(getSamplePath('passport.jpg')))).toContain(
    'P<UTORIVERA<<MAYA<<<<<<<<<<<<<<<<<<<<<<<<<<<',
  );
});

it('finds no words in a blank photo', async () => {
  expect(await recognizeWords(sharp(getSamplePath('blank-photo.jpg')))).toEqual([]);
});
