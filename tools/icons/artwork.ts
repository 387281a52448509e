import { readFileSync } from 'node:fs';

const LOGO_PATH = 'apps/mobile/assets/logo.svg';

/** The edge length of the logo's viewBox. */
export const LOGO_SIZE = 96;

const logoSvg = readFileSync(LOGO_PATH, 'utf8');

function findElements(pattern: RegExp): string[] {
  const elements = logoSvg.match(pattern);
  if (!elements) throw new Error(`${LOGO_PATH} has no element that matches ${pattern}`);
  return elements;
}

const gradient = findElements(/<defs>.*<\/defs>/gs).join('');
const tile = findElements(/<rect [^>]+>/g).join('');
const markPaths = findElements(/<path [^>]+>/g);

/** `fills` is in the order of the logo's paths: roof, folder, heart. */
function recolorMark(fills: [string, string, string]): string {
  return markPaths
    .map((path, index) => path.replace(/fill="[^"]+"/, `fill="${fills[index]}"`))
    .join('');
}

function buildSquare(attributes: string): string {
  return `<rect width="${LOGO_SIZE}" height="${LOGO_SIZE}" ${attributes}/>`;
}

/** SVG fragments in the logo's coordinate system. */
export const artwork = {
  logo: gradient + tile + markPaths.join(''),
  background: gradient + buildSquare('fill="url(#background)"'),
  mark: markPaths.join(''),
  darkMark: recolorMark(['#14B8A6', '#CCFBF1', '#0F766E']),
  grayscaleIcon: buildSquare('fill="black"') + recolorMark(['darkgray', 'white', 'black']),
  // Android reads only the alpha channel of monochrome and notification icons.
  silhouette:
    `<mask id="mark">${recolorMark(['darkgray', 'white', 'black'])}</mask>` +
    buildSquare('fill="white" mask="url(#mark)"'),
};
