import type { DocumentMime } from '@hearthfile/domain';
import { ConfirmationSheet, IconButton, useShowToast } from '@hearthfile/ui';
import { createCacheFile, type DocumentSummary } from '@hearthfile/vault';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { useServices } from '../app/AppRuntime';
import { useVault } from '../app/vaultQueries';
import { useDeletion } from '../common/useDeletion';
import { useAppNavigation } from '../navigation/routes';

const FILE_EXTENSIONS = { 'image/jpeg': 'jpg', 'application/pdf': 'pdf' } satisfies Record<
  DocumentMime,
  string
>;

interface DocumentActionsProps {
  document: DocumentSummary;
  /** The file name that a recipient sees, without its extension. */
  sharedName: string;
}

export function DocumentActions({ document, sharedName }: DocumentActionsProps): ReactNode {
  const services = useServices();
  const { documents } = useVault();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteDocument = useDeletion(
    'Document',
    (vault) => vault.deletions.deleteDocument(document.id),
    navigation.goBack,
  );

  /** The recipient may read the copy later, so the next launch deletes it. */
  async function shareOriginal(): Promise<void> {
    try {
      const fileName = `${sharedName}.${FILE_EXTENSIONS[document.mime]}`;
      const file = await createCacheFile(
        services,
        fileName,
        await documents.readOriginal(document),
      );
      await services.shareSheet.shareFile(file.path, document.mime);
    } catch {
      showToast({ isError: true, message: 'Couldn’t share this document. Please try again.' });
    }
  }

  return (
    <>
      <IconButton label="Share original" icon={Share} onPress={() => void shareOriginal()} />
      <IconButton label="Delete document" icon={Trash} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmationSheet
          title="Delete this document?"
          message="The details that you saved stay, and so does its copy in any other record. You can bring the document back from a restore point."
          confirmLabel="Delete document"
          onConfirm={deleteDocument}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
