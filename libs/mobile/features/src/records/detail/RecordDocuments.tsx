import { formatCount } from '@hearthfile/domain';
import type { ImportedFile } from '@hearthfile/scanning';
import { Section, useShowToast } from '@hearthfile/ui';
import type { ReactNode } from 'react';

import { useVaultMutation } from '../../app/vaultQueries';
import { AttachmentGrid } from '../../documents/AttachmentGrid';
import { useAppNavigation } from '../../navigation/routes';
import type { LoadedRecord } from '../useRecord';

export function RecordDocuments({ record, documents }: LoadedRecord): ReactNode {
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const { mutate: attachFiles } = useVaultMutation(
    (vault, files: ImportedFile[]) =>
      vault.records.saveRecord({
        ...record,
        attachments: [...documents, ...files.map((file) => file.draft)],
      }),
    (_record, files) => showToast({ message: `${formatCount(files.length, 'document')} added` }),
  );
  return (
    <Section title="Documents">
      <AttachmentGrid
        attachments={documents}
        onOpen={({ id }) => navigation.navigate('DocumentViewer', { documentId: id })}
        onImport={attachFiles}
      />
    </Section>
  );
}
