import type { DeletedItems } from '@hearthfile/backup';
import { EmptyState, ScreenScrollView } from '@hearthfile/ui';
import SearchCheck from 'lucide-react-native/icons/search-check';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { TaskScreen } from '../../common/TaskScreen';
import type { ScreenProps } from '../../navigation/routes';
import { RestoreTaskView } from '../restore/RestoreTaskView';
import { useRestoreTask } from '../restore/useRestoreTask';
import { useBackup } from '../useBackup';
import { DeletedItemPicker } from './DeletedItemPicker';

export function DeletedItemsScreen({ route, navigation }: ScreenProps<'DeletedItems'>): ReactNode {
  const backup = useBackup();
  const [deletedItems, setDeletedItems] = useState<DeletedItems | null>(null);
  const task = useRestoreTask(
    (options) => backup.listDeletedItems(route.params.pointId, options),
    setDeletedItems,
  );
  const startTask = useEffectEvent(task.startTask);
  useEffect(() => startTask(), []);

  if (!deletedItems) {
    return (
      <RestoreTaskView
        task={task}
        title="Looking for deleted items"
        message="You’ll choose what to bring back next."
      />
    );
  }
  if (deletedItems.items.length > 0) return <DeletedItemPicker deletedItems={deletedItems} />;
  return (
    <TaskScreen title="Deleted items">
      <ScreenScrollView>
        <EmptyState
          icon={SearchCheck}
          title="Nothing to bring back"
          message="Everything in this backup is still in your vault. If something is missing, try an earlier one."
          action={{ label: 'Choose another backup', onPress: navigation.goBack }}
        />
      </ScreenScrollView>
    </TaskScreen>
  );
}
