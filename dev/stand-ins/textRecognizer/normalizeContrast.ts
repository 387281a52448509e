import { type GrayImage, toGrayImage, toPipeline, WHITE } from './GrayImage';

export interface ContrastOptions {
  /** In pixels; about the height of a character. */
  blockSize: number;
  /** Marks that are darker than the paper by less than this fraction are not amplified. */
  minContrast: number;
  /** The level between ink (0) and paper (1) from which a pixel becomes white. */
  whiteLevel: number;
}

/** Reduces each block to one value with `reduceValues`, and interpolates back to the full size. */
async function reduceBlocks(
  image: GrayImage,
  blockSize: number,
  reduceValues: (first: number, second: number) => number,
): Promise<Uint8Array> {
  const { pixels, width, height } = image;
  const columnCount = Math.ceil(width / blockSize);
  const rowCount = Math.ceil(height / blockSize);
  const blocks = new Uint8Array(columnCount * rowCount).map((_, blockIndex) => {
    const centerX = Math.floor((((blockIndex % columnCount) + 0.5) * width) / columnCount);
    const centerY = Math.floor(((Math.floor(blockIndex / columnCount) + 0.5) * height) / rowCount);
    const [startX, endX] = [Math.max(0, centerX - blockSize), Math.min(width, centerX + blockSize)];
    const [startY, endY] = [
      Math.max(0, centerY - blockSize),
      Math.min(height, centerY + blockSize),
    ];
    let value = pixels[centerY * width + centerX] ?? WHITE;
    for (let y = startY; y < endY; y += 2) {
      for (let x = startX; x < endX; x += 2)
        value = reduceValues(value, pixels[y * width + x] ?? value);
    }
    return value;
  });
  const grid = toPipeline({ pixels: blocks, width: columnCount, height: rowCount });
  return (await toGrayImage(grid.resize(width, height, { fit: 'fill', kernel: 'linear' }))).pixels;
}

/** Maps the local ink to black and the local paper to white, removing shadows and security print. */
export async function normalizeContrast(
  image: GrayImage,
  { blockSize, minContrast, whiteLevel }: ContrastOptions,
): Promise<GrayImage> {
  const { max, min } = Math;
  const smoothImage = await toGrayImage(toPipeline(image).blur(blockSize / 8));
  const paperLevels = await reduceBlocks(smoothImage, blockSize, max);
  const inkLevels = await reduceBlocks(image, blockSize, min);
  const pixels = new Uint8Array(image.pixels.length);
  for (let index = 0; index < pixels.length; index++) {
    const paperLevel = paperLevels[index] ?? WHITE;
    const contrast = max(paperLevel - (inkLevels[index] ?? 0), paperLevel * minContrast, 1);
    const level = 1 - (paperLevel - (image.pixels[index] ?? 0)) / contrast;
    pixels[index] = WHITE * min(1, max(0, level / whiteLevel));
  }
  return { ...image, pixels };
}
