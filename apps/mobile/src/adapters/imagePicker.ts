import { DeviceError, type PickedFile } from '@hearthfile/device';
import {
  type Asset,
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';

import { moveIntoCache } from './directories';
import { fileSystem } from './fileSystem';
import { getFileName, toPath } from './paths';

/** The library generates such a name for every photo on iOS, and for the camera's on Android. */
const GENERATED_NAME_PATTERN = /^(rn_image_picker_lib_temp_)?[\da-f-]{36}(?=\.)/i;

export async function takePhoto(): Promise<PickedFile[]> {
  return toPickedFiles(await launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' }));
}

export async function pickPhotos(maxFileCount: number): Promise<PickedFile[]> {
  const response = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: maxFileCount,
    // Converts HEIC to JPEG.
    assetRepresentationMode: 'compatible',
  });
  const files = await toPickedFiles(response);

  // An Android phone without the system photo picker uses a chooser that ignores selectionLimit.
  await Promise.all(files.slice(maxFileCount).map(({ path }) => fileSystem.deletePath(path)));
  return files.slice(0, maxFileCount);
}

async function toPickedFiles(response: ImagePickerResponse): Promise<PickedFile[]> {
  const { assets = [], errorCode, errorMessage = 'no errorMessage' } = response;
  if (!errorCode) return Promise.all(assets.map(toPickedFile));

  const message = `The image picker returned errorCode ${errorCode}: ${errorMessage}`;
  if (errorCode === 'permission') throw new DeviceError('permissionDenied', message);
  if (errorCode === 'camera_unavailable') throw new DeviceError('unavailable', message);
  throw new Error(message);
}

async function toPickedFile({ uri, fileName }: Asset): Promise<PickedFile> {
  if (!uri) throw new Error('The image picker returned an asset without a uri');
  const path = await moveIntoCache(toPath(uri));
  return {
    path,
    fileName: (fileName ?? getFileName(path)).replace(GENERATED_NAME_PATTERN, 'Photo'),
  };
}
