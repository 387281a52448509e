import {
  bodyFontFamilies,
  colorsByScheme,
  radii,
  spacing,
  typography,
} from '@hearthfile/design-tokens';
import { mapValues } from 'es-toolkit';

import { renderFontFamily, renderTypeStep } from './fonts';
import { type Markup, markup } from './markup';

/** Points on paper for each point of a design token. */
const REGULAR_SCALES = { type: 0.58, spacing: 1 };
const COMPACT_SCALES = { type: 0.52, spacing: 0.6 };

const colors = colorsByScheme.light;

/** Meaning is carried by text, icons and borders, so it survives grayscale and omitted backgrounds. */
export function renderStyles({ isCompact }: { isCompact: boolean }): Markup {
  const scales = isCompact ? COMPACT_SCALES : REGULAR_SCALES;
  const type = mapValues(typography, (step) => renderTypeStep(step, scales.type));
  const space = mapValues(spacing, (length) => `${length * scales.spacing}pt`);
  const semibold = renderFontFamily(bodyFontFamilies.semibold);

  return markup`
    body { ${type.body} }
    .unbreakable { break-inside: avoid; page-break-inside: avoid; }
    .text { white-space: pre-line; unicode-bidi: plaintext; text-align: left; }
    .muted { color: ${colors.textMuted}; }
    .overline { ${type.overline} text-transform: uppercase; }
    .icon {
      flex: none; width: 1.15em; height: 1.15em;
      fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round;
    }

    header {
      display: flex; align-items: center; gap: ${spacing.md}pt;
      padding-bottom: ${space.lg}; border-bottom: 1.5pt solid ${colors.text};
    }
    header .overline { font-size: 0.85em; color: ${colors.accent}; padding-bottom: 2pt; }
    h1 { ${renderTypeStep(typography.display, scales.type * 1.25)} }
    .avatar {
      ${semibold} font-size: 2em; width: 2.9em; height: 2.9em; border-radius: 50%; object-fit: cover;
      flex: none; display: flex; align-items: center; justify-content: center;
    }

    h2 { ${type.heading} padding: ${space.xl} 0 ${space.xs}; border-bottom: 1.5pt solid ${colors.accent}; }
    h3 {
      ${renderTypeStep(typography.title, scales.type * 1.1)} word-spacing: 0.1em;
      display: flex; align-items: center; gap: 6pt; padding: ${space.lg} 0 ${space.xs};
    }
    h3 .icon { color: ${colors.accent}; }
    .paragraph { padding-top: ${space.md}; }
    h3 + .paragraph { padding-top: 0; }
    .note { ${type.secondary} padding-bottom: ${space.xs}; }

    .columns { display: flex; }
    .columns > * { flex: none; }
    .columns > .text:not(:last-child) { padding-right: ${spacing.sm}pt; }
    .column-labels { padding: ${space.xs} 0; border-bottom: 0.75pt solid ${colors.text}; }
    .row { padding: calc(${space.xs} * 1.25) 0; border-bottom: 0.75pt solid ${colors.border}; }
    .row-title { ${semibold} }
    .details { ${isCompact && type.secondary} display: flex; flex-wrap: wrap; gap: 1pt ${spacing.md}pt; padding-top: 1pt; }
    .detail { display: flex; flex-wrap: wrap; column-gap: 0.3em; }

    .alert {
      display: flex; gap: ${spacing.sm}pt; padding: ${space.sm} ${spacing.md}pt;
      border: 1pt solid ${colors.danger}; border-radius: ${radii.card * scales.type}pt;
    }
    .alert .icon { font-size: 1.25em; }
    .alert .icon, .alert .row-title { color: ${colors.danger}; }

    .code {
      font: 600 22pt/34pt ui-monospace, Menlo, monospace; text-align: center; overflow-wrap: break-word;
      padding: ${space.xl}; border: 1.5pt solid ${colors.text}; border-radius: ${radii.card}pt;
    }

    figure { display: inline-block; vertical-align: top; width: 100%; padding-top: ${space.md}; }
    figure img {
      display: block; max-width: 100%; max-height: 300pt;
      border: 0.75pt solid ${colors.border}; border-radius: ${radii.control * scales.type}pt;
    }
    figure.card { width: 50%; padding-right: ${space.md}; }
    figure.portrait img { max-height: 460pt; }
    figcaption { ${type.caption} padding-top: ${space.xs}; }
    .attachment-note { ${type.secondary} display: flex; gap: 6pt; padding-top: ${space.sm}; }
  `;
}
