import type { Scenes } from '../Scene';

export const scenes: Scenes = {
  gate: async ({ page, phone }) => {
    await phone.launchApp();
    await page.getByRole('button', { name: 'Unlock' }).waitFor();
  },

  'no-passcode': async ({ page, phone }) => {
    phone.controls.lockMethod = 'unavailable';
    await phone.launchApp();
    await page.getByText('Set up a device passcode to open your vault').waitFor();
  },
};
