import { colorsByScheme, typography } from '@hearthfile/design-tokens';
import type { PageLayout } from '@hearthfile/device';

import { renderFontFaces, renderFontFamily } from './fonts';
import { type Markup, markup } from './markup';

/** Android's web view has JavaScript and file access enabled, so the policy allows only inline data. */
const CONTENT_SECURITY_POLICY = markup`default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:; base-uri 'none'; form-action 'none'`;

/** A complete HTML document that loads nothing from outside itself. */
export function renderDocument({ margins }: PageLayout, styles: Markup, body: Markup[]): string {
  return markup`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="format-detection" content="telephone=no">
<style>
  @page { margin: ${margins.top}pt ${margins.right}pt ${margins.bottom}pt ${margins.left}pt; }
  ${renderFontFaces()}
  * { box-sizing: border-box; margin: 0; min-width: 0; }
  body {
    ${renderFontFamily(typography.body.fontFamily)}
    color: ${colorsByScheme.light.text};
    font-variant-ligatures: none;
    overflow-wrap: anywhere;
    text-rendering: geometricPrecision;
    -webkit-print-color-adjust: exact;
    -webkit-text-size-adjust: none;
  }
  ${styles}
</style>
</head>
<body>${body}</body>
</html>`.toString();
}
