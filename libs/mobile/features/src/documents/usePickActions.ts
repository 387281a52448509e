import type { PickedFile } from '@hearthfile/device';
import type { Action } from '@hearthfile/ui';

import { useServices } from '../app/AppRuntime';
import { buildSourceActions } from './buildSourceActions';
import { useShowImportError } from './ImportErrorHost';

const MAX_PICKED_FILE_COUNT = 10;

/** One action per source: camera, photos and PDF. `onPick` is not called when the user cancels. */
export function usePickActions(onPick: (pickedFiles: PickedFile[]) => void): Action[] {
  const { filePicker } = useServices();
  const showImportError = useShowImportError();
  return buildSourceActions(['camera', 'photoLibrary', 'pdf'], (source) => {
    filePicker.pickFiles(source, MAX_PICKED_FILE_COUNT).then((pickedFiles) => {
      if (pickedFiles.length > 0) onPick(pickedFiles);
    }, showImportError);
  });
}
