import { type GrayImage, toGrayImage, toPipeline, WHITE } from './GrayImage';

// Under Jest, each access to a global is slow.
const { ceil, floor, max, min } = Math;

const SAMPLES_PER_CHARACTER = 4;
const PAPER_WINDOW_SAMPLE_COUNT = 15;
/** Keeps the noise of a dark background from being amplified into marks. */
const MIN_PAPER_LEVEL = 90;
/** Light text is looked for only on paper darker than this. */
const MAX_DARK_PAPER_LEVEL = 165;

interface ContrastLevel {
  /** Marks that are darker than the paper by less than this fraction are not amplified. */
  minContrast: number;
  /** The level between ink (0) and paper (1) from which a pixel becomes white. */
  whiteLevel: number;
}

async function enlargeTo(grid: GrayImage, { width, height }: GrayImage): Promise<Uint8Array> {
  return (
    await toGrayImage(toPipeline(grid).resize(width, height, { fit: 'fill', kernel: 'linear' }))
  ).pixels;
}

/** The median level around each pixel. */
export async function estimatePaperLevels(
  image: GrayImage,
  characterSize: number,
): Promise<Uint8Array> {
  const countSamples = (length: number): number =>
    max(PAPER_WINDOW_SAMPLE_COUNT, ceil((length * SAMPLES_PER_CHARACTER) / characterSize));
  const samples = await toGrayImage(
    toPipeline(image).resize(countSamples(image.width), countSamples(image.height), {
      fit: 'fill',
      kernel: 'nearest',
    }),
  );
  return enlargeTo(await toGrayImage(toPipeline(samples).median(PAPER_WINDOW_SAMPLE_COUNT)), image);
}

/** The darkest level within about half a character of each pixel. */
function estimateInkLevels(image: GrayImage, characterSize: number): Promise<Uint8Array> {
  const { pixels, width, height } = image;
  const radius = ceil(0.6 * characterSize);
  const [columnCount, rowCount] = [ceil(width / radius), ceil(height / radius)];
  const levels = new Uint8Array(columnCount * rowCount).map((_, index) => {
    const centerX = floor((((index % columnCount) + 0.5) * width) / columnCount);
    const centerY = floor(((floor(index / columnCount) + 0.5) * height) / rowCount);
    let level = WHITE;
    for (let y = max(0, centerY - radius); y < min(height, centerY + radius); y += 2) {
      for (let x = max(0, centerX - radius); x < min(width, centerX + radius); x += 2)
        level = min(level, pixels[y * width + x] ?? WHITE);
    }
    return level;
  });
  return enlargeTo({ pixels: levels, width: columnCount, height: rowCount }, image);
}

/**
 * Maps the local ink to black and the paper to white, which removes shadows and security print.
 * Returns one image for each of `contrastLevels`.
 */
export async function isolateDarkText(
  image: GrayImage,
  paperLevels: Uint8Array,
  characterSize: number,
  contrastLevels: ContrastLevel[],
): Promise<GrayImage[]> {
  const inkLevels = await estimateInkLevels(image, characterSize);
  return contrastLevels.map(({ minContrast, whiteLevel }) => {
    const pixels = new Uint8Array(image.pixels);
    for (let index = 0; index < pixels.length; index++) {
      const paperLevel = paperLevels[index] ?? WHITE;
      const contrast = max(
        paperLevel - (inkLevels[index] ?? 0),
        max(paperLevel, MIN_PAPER_LEVEL) * minContrast,
      );
      const level = 1 - (paperLevel - (pixels[index] ?? 0)) / contrast;
      pixels[index] = level >= whiteLevel ? WHITE : (WHITE * max(0, level)) / whiteLevel;
    }
    return { ...image, pixels };
  });
}

/** Turns light text on dark paper into black on white, and everything else into white. */
export function isolateLightText(image: GrayImage, paperLevels: Uint8Array): GrayImage {
  const pixels = new Uint8Array(image.pixels.length).fill(WHITE);
  for (let index = 0; index < pixels.length; index++) {
    const paperLevel = paperLevels[index] ?? WHITE;
    if (paperLevel > MAX_DARK_PAPER_LEVEL) continue;
    const lightness = ((image.pixels[index] ?? 0) - paperLevel) / (WHITE - paperLevel);
    pixels[index] = WHITE * min(1, max(0, 1.3 - 2 * lightness));
  }
  return { ...image, pixels };
}
