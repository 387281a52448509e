import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { I18nManager, Platform, Settings } from 'react-native';

import { systemSettings } from './systemSettings';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native', () => ({
  I18nManager: { getConstants: jest.fn() },
  Platform: {},
  Settings: { get: jest.fn() },
}));

it.each([
  ['en_US', 'US'],
  ['zh-Hans_CN', 'CN'],
  ['en_US@rg=gbzzzz', 'GB'],
  [undefined, null],
])('maps the iOS locale %s to region %s', async (identifier, expectedRegionCode) => {
  Platform.OS = 'ios';
  Settings.get.mockReturnValue(identifier);

  expect(await systemSettings.getRegionCode()).toBe(expectedRegionCode);
});

it.each([
  ['de_DE', 'DE'],
  ['zh_TW_#Hant', 'TW'],
  ['es_419', null],
  ['en', null],
])('maps the Android locale %s to region %s', async (localeIdentifier, expectedRegionCode) => {
  Platform.OS = 'android';
  I18nManager.getConstants.mockReturnValue({ localeIdentifier });

  expect(await systemSettings.getRegionCode()).toBe(expectedRegionCode);
});

it('disables the screen timeout when isKeptOn is true', async () => {
  await systemSettings.setScreenKeptOn(true);

  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
});

it('restores the screen timeout when isKeptOn is false', async () => {
  await systemSettings.setScreenKeptOn(false);

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
