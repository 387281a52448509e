import type { Attachment, VaultRecord } from '@hearthfile/domain';
import { findRecordToUpdate } from '@hearthfile/scanning';
import { Button, Card, FormScrollView, Row, Section, Text } from '@hearthfile/ui';
import { type ReactNode, useState } from 'react';

import { useVaultQuery } from '../../app/vaultQueries';
import { RecordTypeTile } from '../../common/CatalogTile';
import { TaskScreen } from '../../common/TaskScreen';
import { AttachmentGrid } from '../../documents/AttachmentGrid';
import { AttachmentPreview } from '../../documents/AttachmentPreview';
import { createEmptyRecord } from '../../records/recordInputs';
import { buildChecklistEntry } from '../scannedRecords';
import type { ScanStepProps } from '../scanRoutes';
import { useScanSession } from '../ScanSession';
import { ProfileChoice } from './ProfileChoice';
import { ScanHint } from './ScanHint';
import { UpdateOfferSheet } from './UpdateOfferSheet';

/** Asks what the document is and whose it is. */
export function AssignmentStep({ navigation }: ScanStepProps<'Assignment'>): ReactNode {
  const { files, recordType, isTypeSuggested, extraction, profile, setChecklistEntries } =
    useScanSession();
  const [recordToUpdate, setRecordToUpdate] = useState<VaultRecord | null>(null);
  const { data: existingRecords } = useVaultQuery(
    ['recordsOfType', profile?.id, recordType.code],
    async (vault) => (profile ? vault.records.listRecords(profile.id, [recordType.code]) : null),
  );

  function startReview(): void {
    if (!profile || !existingRecords) return;
    if (extraction.records.length > 1) {
      const base = createEmptyRecord(profile.id, recordType.code);
      const drafts = files.map((file) => file.draft);
      setChecklistEntries(
        extraction.records.map((extracted) =>
          buildChecklistEntry(base, extracted, drafts, existingRecords),
        ),
      );
      navigation.navigate('Checklist');
      return;
    }

    const [extracted] = extraction.records;
    const existingRecord = extracted && findRecordToUpdate(existingRecords, extracted);
    if (existingRecord) setRecordToUpdate(existingRecord);
    else navigation.navigate('Review', {});
  }

  return (
    <TaskScreen
      title="New scan"
      footer={
        <Button
          label={profile ? 'Review details' : 'Choose whose it is'}
          isDisabled={!existingRecords}
          onPress={startReview}
        />
      }
    >
      <FormScrollView>
        <ScannedFiles />
        <ScanHint />
        <Section title={isTypeSuggested ? 'Looks like' : 'Save as'}>
          <Card>
            <Row
              leading={<RecordTypeTile recordType={recordType} />}
              title={recordType.label}
              badge={
                <Text variant="secondary" weight="semibold" color="accent">
                  Change
                </Text>
              }
              hasChevron={false}
              onPress={() => navigation.navigate('TypeChoice')}
            />
          </Card>
        </Section>
        <ProfileChoice onAddProfile={() => navigation.navigate('NewProfile')} />
      </FormScrollView>
      {recordToUpdate && (
        <UpdateOfferSheet
          record={recordToUpdate}
          onAnswer={(recordId) => navigation.navigate('Review', { recordId })}
          onClose={() => setRecordToUpdate(null)}
        />
      )}
    </TaskScreen>
  );
}

function ScannedFiles(): ReactNode {
  const { files, setFiles } = useScanSession();
  const [openDraft, setOpenDraft] = useState<Attachment | null>(null);
  const drafts = files.map((file) => file.draft);
  const isSinglePhoto = drafts.length === 1 && drafts[0]?.mime === 'image/jpeg';
  const removeOpenFile = (): void => setFiles(files.filter((file) => file.draft !== openDraft));
  return (
    <>
      <AttachmentGrid
        attachments={drafts}
        addLabel={isSinglePhoto ? 'Add back' : 'Add page'}
        onOpen={setOpenDraft}
        onImport={(addedFiles) => setFiles([...files, ...addedFiles])}
      />
      {openDraft && (
        <AttachmentPreview
          attachment={openDraft}
          onRemove={files.length > 1 ? removeOpenFile : undefined}
          onClose={() => setOpenDraft(null)}
        />
      )}
    </>
  );
}
