import type { DeviceServices } from '@hearthfile/device';

import type { SystemActivityRunner } from './createLockStore';

/** Returns an object that inherits every method of `service` that `overrides` lacks. */
function overrideMethods<Service extends object>(
  service: Service,
  overrides: Partial<Service>,
): Service {
  return Object.assign(Object.create(service), overrides);
}

/**
 * Android reports `background` for every activity that the app opens.
 * Each such call goes through `runActivity`, so that no feature has to handle the auto-lock.
 */
export function exemptSystemActivities(
  services: DeviceServices,
  runActivity: SystemActivityRunner,
): DeviceServices {
  const {
    authenticator,
    cloudAccount,
    filePicker,
    notificationScheduler,
    passwordManager,
    printer,
    shareSheet,
  } = services;
  return {
    ...services,
    authenticator: overrideMethods(authenticator, {
      authenticateUser: (message) => runActivity(() => authenticator.authenticateUser(message)),
    }),
    cloudAccount: overrideMethods(cloudAccount, {
      requestConsent: () => runActivity(() => cloudAccount.requestConsent()),
    }),
    notificationScheduler: overrideMethods(notificationScheduler, {
      requestPermission: () => runActivity(() => notificationScheduler.requestPermission()),
    }),
    passwordManager: overrideMethods(passwordManager, {
      savePassword: (credential) => runActivity(() => passwordManager.savePassword(credential)),
      pickPassword: () => runActivity(() => passwordManager.pickPassword()),
    }),
    filePicker: { pickFiles: (...args) => runActivity(() => filePicker.pickFiles(...args)) },
    printer: { printPdf: (...args) => runActivity(() => printer.printPdf(...args)) },
    shareSheet: { shareFile: (...args) => runActivity(() => shareSheet.shareFile(...args)) },
  };
}
