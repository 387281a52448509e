import type { Attachment } from '@hearthfile/domain';
import type { ImportedFile } from '@hearthfile/scanning';
import { Section } from '@hearthfile/ui';
import { uniqBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';

import { useFormField } from '../common/useFormField';
import { AttachmentGrid } from './AttachmentGrid';
import { AttachmentPreview } from './AttachmentPreview';

/** Edits the `attachments` value of the enclosing form. Nothing is stored until that is saved. */
export function AttachmentsField(): ReactNode {
  const { value: attachments, onChange: setAttachments } =
    useFormField<Attachment[]>('attachments');
  const [openAttachment, setOpenAttachment] = useState<Attachment | null>(null);

  function addFiles(files: ImportedFile[]): void {
    const drafts = files.map((file) => file.draft);
    setAttachments(uniqBy([...attachments, ...drafts], (attachment) => attachment.sha256));
  }

  return (
    <Section title="Documents">
      <AttachmentGrid attachments={attachments} onOpen={setOpenAttachment} onImport={addFiles} />
      {openAttachment && (
        <AttachmentPreview
          attachment={openAttachment}
          onRemove={() =>
            setAttachments(attachments.filter(({ sha256 }) => sha256 !== openAttachment.sha256))
          }
          onClose={() => setOpenAttachment(null)}
        />
      )}
    </Section>
  );
}
