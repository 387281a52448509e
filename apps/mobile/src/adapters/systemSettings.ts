import type { SystemSettings } from '@hearthfile/device';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { I18nManager, Linking, Platform, Settings } from 'react-native';

const REGION_PATTERN = /[_-]([A-Z]{2})(?![A-Za-z])/;
/** iOS writes a region that differs from the language's own as in `en_US@rg=gbzzzz`. */
const REGION_OVERRIDE_PATTERN = /rg=([a-z]{2})/i;

function getLocaleIdentifier(): string {
  const identifier: string | null | undefined =
    Platform.OS === 'ios'
      ? Settings.get('AppleLocale')
      : I18nManager.getConstants().localeIdentifier;
  return identifier ?? '';
}

export const systemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),

  async getRegionCode() {
    const identifier = getLocaleIdentifier();
    const match = REGION_OVERRIDE_PATTERN.exec(identifier) ?? REGION_PATTERN.exec(identifier);
    return match?.[1]?.toUpperCase() ?? null;
  },

  async setScreenKeptOn(isKeptOn) {
    if (isKeptOn) activateKeepAwake();
    else deactivateKeepAwake();
  },
};
