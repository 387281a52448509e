import { copyFile, moveFile } from '@dr.pogodin/react-native-fs';
import type { PickedFile } from '@hearthfile/device';
import {
  type DocumentPickerResponse,
  errorCodes,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';

import { getCachePath } from './directories';
import { getErrorCode } from './getErrorCode';
import { toPath } from './paths';
import { quickCrypto } from './quickCrypto';

export async function pickPdfs(maxFileCount: number): Promise<PickedFile[]> {
  try {
    const documents = await pick({ type: types.pdf, allowMultiSelection: maxFileCount > 1 });
    return await Promise.all(documents.slice(0, maxFileCount).map(toPickedFile));
  } catch (error) {
    if (getErrorCode(error) === errorCodes.OPERATION_CANCELED) return [];
    throw error;
  }
}

/** The library's keepLocalCopy is not used: it leaves a directory behind and fails on an empty file. */
async function toPickedFile({ uri, name }: DocumentPickerResponse): Promise<PickedFile> {
  const path = await getCachePath(`${await quickCrypto.generateUuid()}.pdf`);
  // iOS returns a temporary copy. Android returns the content URI of the user's own file.
  if (Platform.OS === 'ios') {
    await moveFile(toPath(uri), path);
  } else {
    await copyFile(uri, path);
  }
  return { path, fileName: name ?? 'Document.pdf' };
}
