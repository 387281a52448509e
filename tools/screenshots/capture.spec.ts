import { join } from 'node:path';

import { test } from '@hearthfile/test/e2e/support/fixtures';

import { loadScenes } from './loadScenes';
import { COLOR_SCHEMES, setColorScheme } from './setColorScheme';

const OUTPUT_DIRECTORY = join(__dirname, '../../.output/screenshots');
const IPHONE_SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const NARROW_VIEWPORT = { width: 320, height: 693 };

const isNarrow = process.env.SCREENSHOTS_NARROW === 'true';
const hasLargeText = process.env.SCREENSHOTS_LARGE_TEXT === 'true';
const variantSuffix = (isNarrow ? '.narrow' : '') + (hasLargeText ? '.large-text' : '');

/** Runs in the page. Unlike a phone, it ignores `maxFontSizeMultiplier` and leaves `fontScale` at 1. */
function doubleTextSize() {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync('html { text-size-adjust: 200% }');
  document.adoptedStyleSheets.push(styleSheet);
}

test.beforeEach(async ({ context, page }) => {
  if (isNarrow) await page.setViewportSize(NARROW_VIEWPORT);
  if (hasLargeText) await page.addInitScript(doubleTextSize);
  const cdpSession = await context.newCDPSession(page);
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets: IPHONE_SAFE_AREA_INSETS });
});

for (const { name, showScene } of loadScenes()) {
  test(name, async ({ page, phone, secondPhone }) => {
    await showScene({ page, phone, secondPhone });

    for (const colorScheme of COLOR_SCHEMES) {
      await setColorScheme(page, colorScheme);
      await page.screenshot({
        path: join(OUTPUT_DIRECTORY, `${name}${variantSuffix}.${colorScheme}.png`),
      });
    }
  });
}
