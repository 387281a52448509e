import type { PhoneControls } from '@hearthfile/dev/stand-ins/phoneControls';
import type { PhoneServices } from '@hearthfile/dev/stand-ins/phoneServices';
import { readFileContent } from '@hearthfile/dev/stand-ins/readFileContent';
import { type FileContent, writePickedFile } from '@hearthfile/dev/stand-ins/writePickedFile';
import { DeviceError, type FilePicker } from '@hearthfile/device';

export interface FakeFilePicker extends FilePicker {
  /** Queues the result of one `pickFiles` call. A string is the path of a file to copy. */
  enqueueFiles(...files: (string | FileContent)[]): void;
}

/** With an empty queue, `pickFiles` resolves no files, as when the user cancels. */
export function createFakeFilePicker(
  services: PhoneServices,
  controls: PhoneControls,
): FakeFilePicker {
  const queuedResults: FileContent[][] = [];

  return {
    enqueueFiles(...files) {
      queuedResults.push(
        files.map((file) => (typeof file === 'string' ? readFileContent(file) : file)),
      );
    },

    async pickFiles(source, maxFileCount) {
      if (source === 'camera' && controls.isCameraDenied) {
        throw new DeviceError('permissionDenied', 'isCameraDenied is true');
      }
      const files = queuedResults.shift() ?? [];
      return Promise.all(
        files.slice(0, maxFileCount).map((file) => writePickedFile(services, file)),
      );
    },
  };
}
