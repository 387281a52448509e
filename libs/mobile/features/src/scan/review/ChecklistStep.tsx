import {
  formatCount,
  getRecordSubtitle,
  getRecordTitle,
  getShortName,
  toMidSentenceCase,
} from '@hearthfile/domain';
import {
  Badge,
  Button,
  Card,
  CheckboxRow,
  FormScrollView,
  IconButton,
  Section,
  useTheme,
} from '@hearthfile/ui';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { useVaultMutation } from '../../app/vaultQueries';
import { TaskScreen } from '../../common/TaskScreen';
import type { ChecklistEntry } from '../scannedRecords';
import type { ScanStepProps } from '../scanRoutes';
import { useAssignedScanSession } from '../ScanSession';
import { ReviewHeader } from './ReviewHeader';

/** The review of an extraction with several records, such as vaccine doses. */
export function ChecklistStep({ navigation }: ScanStepProps<'Checklist'>): ReactNode {
  const { colors } = useTheme();
  const {
    profile,
    recordType,
    checklistEntries: entries,
    setChecklistEntries,
    setSavedRecords,
  } = useAssignedScanSession();
  const selectedRecords = entries.filter((entry) => entry.isSelected).map((entry) => entry.record);
  const {
    mutate: saveRecords,
    isPending,
    isSuccess,
  } = useVaultMutation((vault) => vault.records.saveRecords(selectedRecords), setSavedRecords);

  const editEntry = (entryIndex: number): void =>
    navigation.navigate('ChecklistEntry', { entryIndex });

  function selectEntry(entry: ChecklistEntry, entryIndex: number, isSelected: boolean): void {
    if (entry.isComplete)
      setChecklistEntries(
        entries.map((other) => (other === entry ? { ...entry, isSelected } : other)),
      );
    else editEntry(entryIndex);
  }

  const countText = formatCount(
    selectedRecords.length,
    toMidSentenceCase(recordType.label),
    toMidSentenceCase(recordType.pluralLabel),
  );
  return (
    <TaskScreen
      title={recordType.pluralLabel}
      cancelLabel="Back"
      footer={
        <Button
          label={`Save ${countText}`}
          isDisabled={selectedRecords.length === 0 || isSuccess}
          isBusy={isPending}
          onPress={saveRecords}
        />
      }
    >
      <FormScrollView>
        <ReviewHeader />
        <Section title={`Found for ${getShortName(profile)}`} count={entries.length}>
          <Card>
            {entries.map((entry, index) => (
              <CheckboxRow
                key={index}
                title={getRecordTitle(entry.record)}
                subtitle={getRecordSubtitle(entry.record)}
                badge={<EntryBadge entry={entry} />}
                checked={entry.isSelected}
                onChange={(isSelected) => selectEntry(entry, index, isSelected)}
                action={
                  <IconButton
                    label={`Edit ${getRecordTitle(entry.record)}`}
                    icon={Pencil}
                    size={18}
                    color={colors.textMuted}
                    onPress={() => editEntry(index)}
                  />
                }
              />
            ))}
          </Card>
        </Section>
      </FormScrollView>
    </TaskScreen>
  );
}

function EntryBadge({ entry }: { entry: ChecklistEntry }): ReactNode {
  if (entry.isAlreadySaved) return <Badge label="Already saved" />;
  if (!entry.isComplete) return <Badge tone="warning" label="Fill in" />;
  return Object.keys(entry.warnings).length > 0 && <Badge tone="warning" label="Check" />;
}
