import { EmptyState, useNativeViews, useTheme } from '@hearthfile/ui';
import { createCacheFile } from '@hearthfile/vault';
import { noop } from 'es-toolkit';
import FileX from 'lucide-react-native/icons/file-x';
import { type ReactNode, useEffect, useState } from 'react';

import { useServices } from '../app/AppRuntime';

interface PdfBytesViewProps {
  bytes: Uint8Array;
  label: string;
}

/** The native viewer needs a file, so a plaintext copy exists for as long as this is mounted. */
export function PdfBytesView({ bytes, label }: PdfBytesViewProps): ReactNode {
  const services = useServices();
  const { colors } = useTheme();
  const { PdfViewer } = useNativeViews();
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

  if (hasFailed) {
    return (
      <EmptyState
        icon={FileX}
        palette="warning"
        title="Couldn’t show this PDF"
        message="You can still share it and open it in another app."
      />
    );
  }
  return (
    path !== null && (
      <PdfViewer
        path={path}
        accessibilityLabel={label}
        backgroundColor={colors.surfaceMuted}
        onError={() => setHasFailed(true)}
      />
    )
  );
}
