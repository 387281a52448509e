import { type ReactNode, useEffect, useEffectEvent } from 'react';

import type { ScreenProps } from '../../navigation/routes';
import { useBackup } from '../useBackup';
import { RestoreTaskView } from './RestoreTaskView';
import { useRestoreTask } from './useRestoreTask';
import { useReturnHome } from './useReturnHome';

export function RestoreScreen({ route }: ScreenProps<'Restore'>): ReactNode {
  const backup = useBackup();
  const returnHome = useReturnHome();
  const task = useRestoreTask(
    (options) => backup.restoreVault(route.params.pointId, options),
    () => returnHome('Your vault is restored'),
  );
  const startTask = useEffectEvent(task.startTask);
  useEffect(() => startTask(), []);

  return <RestoreTaskView task={task} title="Restoring your vault" />;
}
