import type { FilePicker } from '@hearthfile/device';

import type { RemoteServices } from '../../server/createSimulator';
import { type FileContent, writePickedFile } from '../../stand-ins/writePickedFile';

const ACCEPTED_MIME_BY_SOURCE = { photoLibrary: 'image/*', pdf: 'application/pdf' };

async function showFileChooser(acceptedMime: string, maxFileCount: number): Promise<FileContent[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = acceptedMime;
  input.multiple = maxFileCount > 1;
  input.hidden = true;
  // A detached input can be garbage-collected while its chooser is open.
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();

  const files = [...(input.files ?? [])].slice(0, maxFileCount);
  return Promise.all(
    files.map(async (file) => ({
      fileName: file.name,
      bytes: new Uint8Array(await file.arrayBuffer()),
    })),
  );
}

export function createFilePicker(remoteServices: RemoteServices): FilePicker {
  return {
    async pickFiles(source, maxFileCount) {
      const files =
        source === 'camera'
          ? [await remoteServices.simulator.capturePhoto()]
          : await showFileChooser(ACCEPTED_MIME_BY_SOURCE[source], maxFileCount);
      return Promise.all(files.map((file) => writePickedFile(remoteServices, file)));
    },
  };
}
