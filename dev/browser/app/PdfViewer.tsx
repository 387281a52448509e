import { spacing } from '@hearthfile/design-tokens';
import type { FileSystem } from '@hearthfile/device';
import type { PdfViewerProps } from '@hearthfile/ui';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';

import { renderPdfPages } from './renderPdfPages';

interface Props extends PdfViewerProps {
  fileSystem: FileSystem;
}

export function PdfViewer({
  path,
  accessibilityLabel,
  backgroundColor,
  onError,
  fileSystem,
}: Props): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const [settledPath, setSettledPath] = useState<string | null>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    fileSystem
      .readFile(path)
      .then(renderPdfPages)
      .then((canvases) => {
        if (isCurrent) containerRef.current?.replaceChildren(...canvases);
      })
      .catch(() => {
        if (isCurrent) reportError();
      })
      .finally(() => {
        if (isCurrent) setSettledPath(path);
      });
    return () => {
      isCurrent = false;
    };
  }, [fileSystem, path]);

  return (
    <div
      ref={containerRef}
      role="document"
      aria-label={accessibilityLabel}
      aria-busy={settledPath !== path}
      tabIndex={0}
      style={{
        flex: '1 1 0',
        display: 'grid',
        gridAutoRows: 'max-content',
        gap: spacing.md,
        padding: spacing.md,
        overflowY: 'auto',
        backgroundColor,
      }}
    />
  );
}
