import type { ShareSheet } from '@hearthfile/device';

import { readFileContent } from './readFileContent';
import type { FileContent } from './writePickedFile';

interface SharedFile extends FileContent {
  path: string;
  mime: string;
}

export interface RecordingShareSheet extends ShareSheet {
  readonly sharedFiles: SharedFile[];
}

export function createShareSheet(): RecordingShareSheet {
  const sharedFiles: SharedFile[] = [];

  return {
    sharedFiles,

    async shareFile(path, mime) {
      sharedFiles.push({ ...readFileContent(path), path, mime });
    },
  };
}
