import { createCacheFile } from '@hearthfile/vault';
import { noop } from 'es-toolkit';
import { type ReactNode, useEffect, useState } from 'react';

import { useServices } from '../app/AppRuntime';
import { PdfErrorState, PdfFileView } from './PdfFileView';

const ERROR_TEXTS = {
  title: 'Couldn’t show this PDF',
  message: 'You can still share it and open it in another app.',
};

interface PdfBytesViewProps {
  bytes: Uint8Array;
  label: string;
}

/** The native viewer needs a file, so a plaintext copy exists for as long as this is mounted. */
export function PdfBytesView({ bytes, label }: PdfBytesViewProps): ReactNode {
  const services = useServices();
  const [path, setPath] = useState<string | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    const pendingFile = createCacheFile(services, 'document.pdf', bytes);
    pendingFile.then(
      (file) => setPath(file.path),
      () => setHasFailed(true),
    );
    return () => void pendingFile.then((file) => file.deleteFile()).catch(noop);
  }, [bytes, services]);

  if (hasFailed) return <PdfErrorState {...ERROR_TEXTS} />;
  return path !== null && <PdfFileView path={path} label={label} errorTexts={ERROR_TEXTS} />;
}
