import { bodyFontFamilies, type TypeStep } from '@hearthfile/design-tokens';

import base64ByFamily from './embeddedFonts.json';
import { type Markup, markup } from './markup';

/** Each embedded weight is a family of its own. The CSS weight selects that of the system fallback. */
function getFontWeight(fontFamily: string): number {
  return fontFamily === bodyFontFamilies.regular ? 400 : 600;
}

/** The web views print without waiting for fonts. With `swap`, text is visible either way. */
export function renderFontFaces(): Markup[] {
  return Object.entries(base64ByFamily).map(
    ([fontFamily, base64]) => markup`@font-face {
      font-family: '${fontFamily}';
      font-weight: ${getFontWeight(fontFamily)};
      font-display: swap;
      src: url(data:font/woff2;base64,${base64}) format('woff2');
    }`,
  );
}

/** The embedded fonts cover Latin script. System fonts draw every other script. */
export function renderFontFamily(fontFamily: string): Markup {
  return markup`font-family: '${fontFamily}', system-ui, sans-serif; font-weight: ${getFontWeight(fontFamily)};`;
}

/** `scale` converts the step's screen points to points on paper. */
export function renderTypeStep(
  { fontFamily, fontSize, lineHeight, letterSpacing }: TypeStep,
  scale: number,
): Markup {
  return markup`${renderFontFamily(fontFamily)}
    font-size: ${fontSize * scale}pt;
    line-height: ${lineHeight * scale}pt;
    letter-spacing: ${letterSpacing * scale}pt;`;
}
