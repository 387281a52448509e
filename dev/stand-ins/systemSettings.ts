import type { SystemSettings } from '@hearthfile/device';

import type { PhoneControls } from './phoneControls';

export interface RecordingSystemSettings extends SystemSettings {
  /** The number of `openAppSettings` calls. */
  openCount: number;
  isScreenKeptOn: boolean;
}

export function createSystemSettings(controls: PhoneControls): RecordingSystemSettings {
  const systemSettings: RecordingSystemSettings = {
    openCount: 0,
    isScreenKeptOn: false,

    async openAppSettings() {
      systemSettings.openCount += 1;
    },

    async getRegionCode() {
      return controls.regionCode;
    },

    async setScreenKeptOn(isKeptOn) {
      systemSettings.isScreenKeptOn = isKeptOn;
    },
  };
  return systemSettings;
}
