import type { RecordInput } from '@hearthfile/vault';
import { type ReactNode, useState } from 'react';

import { FallbackTaskScreen } from '../../common/TaskScreen';
import { RecordForm } from '../../records/editor/RecordForm';
import { createEmptyRecord, toRecordInput } from '../../records/recordInputs';
import { useRecord } from '../../records/useRecord';
import { applyExtraction } from '../scannedRecords';
import type { ScanStepProps } from '../scanRoutes';
import { useAssignedScanSession } from '../ScanSession';
import { ExtractionSummary } from './ExtractionSummary';
import { ReviewHeader } from './ReviewHeader';

export function ReviewStep({ route }: ScanStepProps<'Review'>): ReactNode {
  const { recordId } = route.params;
  const { profile, recordType } = useAssignedScanSession();
  return recordId ? (
    <UpdateReview recordId={recordId} />
  ) : (
    <ReviewForm base={createEmptyRecord(profile.id, recordType.code)} />
  );
}

function UpdateReview({ recordId }: { recordId: string }): ReactNode {
  const query = useRecord(recordId);
  if (!query.data) return <FallbackTaskScreen title="Review" query={query} />;

  return <ReviewForm base={toRecordInput(query.data)} />;
}

function ReviewForm({ base }: { base: RecordInput }): ReactNode {
  const { files, extraction, setSavedRecords } = useAssignedScanSession();
  const drafts = files.map((file) => file.draft);
  const [{ record, warnings }] = useState(() =>
    applyExtraction(base, extraction.records[0], drafts),
  );
  return (
    <RecordForm
      record={record}
      warnings={warnings}
      header={
        <>
          <ReviewHeader />
          <ExtractionSummary warningCount={Object.keys(warnings).length} />
        </>
      }
      cancelLabel="Back"
      onSave={(vault, input) => vault.records.saveRecords([input])}
      onSaved={setSavedRecords}
    />
  );
}
