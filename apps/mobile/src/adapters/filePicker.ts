import type { FilePicker, FileSource, PickedFile } from '@hearthfile/device';

import { pickPhotos, takePhoto } from './imagePicker';
import { pickPdfs } from './pickPdfs';

const PICKER_BY_SOURCE = {
  camera: takePhoto,
  photoLibrary: pickPhotos,
  pdf: pickPdfs,
} satisfies Record<FileSource, (maxFileCount: number) => Promise<PickedFile[]>>;

export const filePicker: FilePicker = {
  pickFiles: (source, maxFileCount) => PICKER_BY_SOURCE[source](maxFileCount),
};
