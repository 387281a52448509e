import type { DeviceServices } from '@hearthfile/device';

import type { RemoteServices } from '../../server/createSimulator';
import { createNotificationTaps } from '../../stand-ins/notificationTaps';
import { NOTIFICATION_TAP_EVENT } from '../notificationTapEvent';
import { createFilePicker } from './createFilePicker';

/** Adds the parts that need the browser to the dev server's stand-ins. */
export function createBrowserServices(remoteServices: RemoteServices): DeviceServices {
  const { fileSystem, notificationScheduler, printer, shareSheet } = remoteServices;

  const { subscribeToTaps, tapNotification } = createNotificationTaps();
  window.addEventListener(NOTIFICATION_TAP_EVENT, (event) => {
    tapNotification((event as CustomEvent<string>).detail);
  });

  async function openFileInNewTab(path: string, mime: string): Promise<void> {
    const bytes = new Uint8Array(await fileSystem.readFile(path));
    window.open(URL.createObjectURL(new Blob([bytes], { type: mime })));
  }

  return {
    ...remoteServices,
    filePicker: createFilePicker(remoteServices),
    notificationScheduler: { ...notificationScheduler, subscribeToTaps },
    printer: {
      async printPdf(path, jobName) {
        await printer.printPdf(path, jobName);
        await openFileInNewTab(path, 'application/pdf');
      },
    },
    shareSheet: {
      async shareFile(path, mime) {
        await shareSheet.shareFile(path, mime);
        await openFileInNewTab(path, mime);
      },
    },
  };
}
