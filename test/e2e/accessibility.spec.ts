import { AxeBuilder } from '@axe-core/playwright';

import { loadScenes } from '../../tools/screenshots/loadScenes';
import { COLOR_SCHEMES, setColorScheme } from '../../tools/screenshots/setColorScheme';
import { expect, test } from './support/fixtures';

for (const { name, showScene } of loadScenes()) {
  test(`${name} has no serious accessibility violation`, async ({ page, phone, secondPhone }) => {
    await showScene({ page, phone, secondPhone });

    for (const colorScheme of COLOR_SCHEMES) {
      await setColorScheme(page, colorScheme);
      // A toast can be fading out during a scan, which lowers its contrast for 150 ms.
      await expect(async () => {
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        const findings = violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .flatMap(({ id, nodes }) =>
            nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
          );

        expect(findings, `colorScheme ${colorScheme}`).toEqual([]);
      }).toPass({ timeout: 60_000 });
    }
  });
}
