import type { RecordInput } from '@hearthfile/vault';
import type { ReactNode } from 'react';

import { RecordForm } from '../../records/editor/RecordForm';
import type { ScanStepProps } from '../scanRoutes';
import { useScanSession } from '../ScanSession';
import { ReviewHeader } from './ReviewHeader';

/** Edits one entry in memory. `ChecklistStep` saves it. */
export function ChecklistEntryStep({
  route,
  navigation,
}: ScanStepProps<'ChecklistEntry'>): ReactNode {
  const { checklistEntries: entries, setChecklistEntries } = useScanSession();
  const { entryIndex } = route.params;
  const entry = entries[entryIndex];
  if (!entry)
    throw new RangeError(
      `entryIndex ${entryIndex} exceeds the ${entries.length} checklist entries`,
    );

  function replaceEntry(record: RecordInput): void {
    const reviewedEntry = {
      record,
      warnings: {},
      isSelected: true,
      isComplete: true,
      isAlreadySaved: false,
    };
    setChecklistEntries(entries.map((other) => (other === entry ? reviewedEntry : other)));
    navigation.goBack();
  }

  return (
    <RecordForm
      record={entry.record}
      warnings={entry.warnings}
      header={<ReviewHeader />}
      cancelLabel="Back"
      saveLabel="Done"
      onSave={async (_vault, record) => record}
      onSaved={replaceEntry}
    />
  );
}
