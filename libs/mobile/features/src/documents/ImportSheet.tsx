import type { ImportedFile } from '@hearthfile/scanning';
import { ActionSheet, Button, ProgressBar, Sheet } from '@hearthfile/ui';
import type { ReactNode } from 'react';

import { useFileImport } from './useFileImport';
import { usePickActions } from './usePickActions';

export const IMPORT_PROGRESS_TEXTS = {
  title: 'Reading your document',
  message: 'It’s read right on this phone.',
};

interface ImportSheetProps {
  title: string;
  /** Whether the choice of source is shown. The import continues after it has closed. */
  isOpen: boolean;
  onClose: () => void;
  onImport: (files: ImportedFile[]) => void;
}

/** Asks for a source, then shows the progress of importing what the user picked. */
export function ImportSheet({ title, isOpen, onClose, onImport }: ImportSheetProps): ReactNode {
  const { progress, importFiles, cancelImport } = useFileImport();
  const pickActions = usePickActions((pickedFiles) => {
    void importFiles(pickedFiles).then((files) => {
      if (files?.length) onImport(files);
    });
  });

  if (progress) {
    return (
      <Sheet {...IMPORT_PROGRESS_TEXTS} onClose={cancelImport}>
        <ProgressBar {...progress} />
        <Button variant="secondary" label="Cancel" onPress={cancelImport} />
      </Sheet>
    );
  }
  return isOpen && <ActionSheet title={title} actions={pickActions} onClose={onClose} />;
}
