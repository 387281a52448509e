import type { SystemSettings } from '@hearthfile/device';

import type { PhoneControls } from './phoneControls';

export interface RecordingSystemSettings extends SystemSettings {
  /** The number of `openAppSettings` calls. */
  openCount: number;
}

export function createSystemSettings(controls: PhoneControls): RecordingSystemSettings {
  const systemSettings: RecordingSystemSettings = {
    openCount: 0,

    async openAppSettings() {
      systemSettings.openCount += 1;
    },

    async getRegionCode() {
      return controls.regionCode;
    },
  };
  return systemSettings;
}
