import type { CloudAccount } from '@hearthfile/device';

import type { PhoneControls } from './phoneControls';

export function isConsentRequired(controls: PhoneControls): boolean {
  return controls.cloudProvider === 'googleDrive' && !controls.hasDriveConsent;
}

export function createCloudAccount(controls: PhoneControls): CloudAccount {
  return {
    async getAccountStatus() {
      return { provider: controls.cloudProvider, isConsentRequired: isConsentRequired(controls) };
    },

    async requestConsent() {
      controls.hasDriveConsent = controls.shouldAcceptPrompts;
      return controls.hasDriveConsent;
    },
  };
}
