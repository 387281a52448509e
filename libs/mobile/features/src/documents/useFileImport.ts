import type { PickedFile } from '@hearthfile/device';
import { type ImportedFile, importFile } from '@hearthfile/scanning';
import { useEffect, useRef, useState } from 'react';

import { useServices } from '../app/AppRuntime';
import { useShowImportError } from './ImportErrorHost';

interface ImportProgress {
  fraction: number;
  label: string;
}

interface FileImport {
  /** Null while no import runs. */
  progress: ImportProgress | null;
  /** Resolves the files that were accepted, or null after a cancellation. It never rejects. */
  importFiles: (pickedFiles: readonly PickedFile[]) => Promise<ImportedFile[] | null>;
  cancelImport: () => void;
}

/** Imports and recognizes picked files one by one. A refused file is reported and skipped. */
export function useFileImport(): FileImport {
  const services = useServices();
  const showImportError = useShowImportError();
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function importFiles(pickedFiles: readonly PickedFile[]): Promise<ImportedFile[] | null> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const fileCount = pickedFiles.length;
    const importedFiles: ImportedFile[] = [];

    // The loop continues after an abort, because importFile deletes each picked file.
    for (const [index, pickedFile] of pickedFiles.entries()) {
      const label = fileCount > 1 ? `Reading ${index + 1} of ${fileCount}` : 'Reading';
      const onProgress = (fraction: number): void =>
        setProgress({ label, fraction: (index + fraction) / fileCount });
      try {
        importedFiles.push(await importFile(services, pickedFile, { signal, onProgress }));
      } catch (error) {
        if (!signal.aborted) showImportError(error);
      }
    }

    if (signal.aborted) return null;
    setProgress(null);
    return importedFiles;
  }

  function cancelImport(): void {
    controllerRef.current?.abort();
    setProgress(null);
  }

  return { progress, importFiles, cancelImport };
}
