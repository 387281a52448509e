import { themes } from './theme';

/** WCAG 2 relative luminance. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast({ foreground, background }) {
  const luminances = [computeLuminance(foreground), computeLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each(['light', 'dark'])('has no %s palette with a contrast below 4.5', (colorScheme) => {
  const palettes = Object.entries(themes[colorScheme].palettes);

  expect(palettes.filter(([, pair]) => computeContrast(pair) < 4.5)).toEqual([]);
});
