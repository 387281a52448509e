import type { DeletedItems, RestoreFailure } from '@hearthfile/backup';
import { formatCount, getRecordType } from '@hearthfile/domain';
import { Button, CardList, CheckboxRow, createStyles, IconTile, Text } from '@hearthfile/ui';
import type { VaultItem } from '@hearthfile/vault';
import Activity from 'lucide-react-native/icons/activity';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactNode, useMemo, useState } from 'react';

import { RecordTypeTile } from '../../common/CatalogTile';
import { TaskScreen } from '../../common/TaskScreen';
import { ProfileAvatar } from '../../profiles/ProfileAvatar';
import { RestoreTaskView } from '../restore/RestoreTaskView';
import { useResetToHome } from '../restore/useResetToHome';
import { useRestoreTask } from '../restore/useRestoreTask';
import { groupDeletedItems } from './groupDeletedItems';
import { toggleItem } from './toggleItem';

function hasAvailableItem(selectedIds: readonly string[], failure: RestoreFailure | null): boolean {
  const unavailableDocuments = failure?.code === 'documentsUnavailable' ? failure.documents : [];
  return selectedIds.some((id) => !unavailableDocuments.some((document) => document.id === id));
}

export function DeletedItemPicker({ deletedItems }: { deletedItems: DeletedItems }): ReactNode {
  const styles = useStyles();
  const resetToHome = useResetToHome();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const sections = useMemo(() => groupDeletedItems(deletedItems.items), [deletedItems]);
  const selectionLabel = formatCount(selectedIds.length, 'item');
  const recovery = useRestoreTask(
    (options) => deletedItems.recoverDeletedItems(selectedIds, options),
    (recoveredCount) => resetToHome(`Brought back ${formatCount(recoveredCount, 'item')}`),
  );
  if (recovery.hasStarted) {
    const canSkip = hasAvailableItem(selectedIds, recovery.failure);
    return (
      <RestoreTaskView
        task={recovery}
        title={`Bringing back ${selectionLabel}`}
        skipLabel={canSkip ? 'Bring back the rest' : undefined}
      />
    );
  }

  const listedItems = sections.flatMap(({ data }) => data.map(({ item }) => item));
  const hasSelection = selectedIds.length > 0;
  return (
    <TaskScreen
      title="Deleted items"
      footer={
        <Button
          label={hasSelection ? `Bring back ${selectionLabel}` : 'Bring back'}
          isDisabled={!hasSelection}
          onPress={() => recovery.startTask()}
        />
      }
    >
      <CardList
        header={
          <Text variant="secondary" color="textMuted" style={styles.introduction}>
            Each item returns with its documents and history, and nothing else changes.
          </Text>
        }
        sections={sections}
        getKey={({ item }) => item.row.id}
        renderRow={({ item, title, subtitle }) => (
          <CheckboxRow
            leading={<ItemTile item={item} />}
            title={title}
            subtitle={subtitle}
            checked={selectedIds.includes(item.row.id)}
            onChange={() => setSelectedIds(toggleItem(listedItems, selectedIds, item))}
          />
        )}
      />
    </TaskScreen>
  );
}

function ItemTile({ item: { kind, row } }: { item: VaultItem }): ReactNode {
  if (kind === 'profile') return <ProfileAvatar profile={{ ...row, photo: null }} size="row" />;
  if (kind === 'record') return <RecordTypeTile recordType={getRecordType(row.typeCode)} />;
  return <IconTile icon={kind === 'document' ? FileText : Activity} />;
}

const useStyles = createStyles(({ spacing }) => ({ introduction: { paddingTop: spacing.lg } }));
