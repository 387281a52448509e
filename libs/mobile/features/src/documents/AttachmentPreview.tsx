import type { Attachment } from '@hearthfile/domain';
import { EditorBar, FullScreenOverlay, Screen, TextButton } from '@hearthfile/ui';
import type { ReactNode } from 'react';

import { OriginalView } from './OriginalView';

interface AttachmentPreviewProps {
  attachment: Attachment;
  onRemove?: () => void;
  onClose: () => void;
}

/** Shows `attachment` in an overlay, so the editor below stays mounted. */
export function AttachmentPreview({
  attachment,
  onRemove,
  onClose,
}: AttachmentPreviewProps): ReactNode {
  function removeAttachment(): void {
    onClose();
    onRemove?.();
  }

  const header = (
    <EditorBar title={attachment.fileName} cancelAction={{ label: 'Close', onPress: onClose }}>
      {onRemove && <TextButton label="Remove" color="danger" onPress={removeAttachment} />}
    </EditorBar>
  );
  return (
    <FullScreenOverlay title={attachment.fileName} onClose={onClose}>
      <Screen header={header}>
        <OriginalView content={attachment} label={attachment.fileName} />
      </Screen>
    </FullScreenOverlay>
  );
}
