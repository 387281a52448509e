import { type ReactNode, useEffect, useEffectEvent } from 'react';

import type { ScreenProps } from '../../navigation/routes';
import { useBackup } from '../useBackup';
import { RestoreTaskView } from './RestoreTaskView';
import { useResetToHome } from './useResetToHome';
import { useRestoreTask } from './useRestoreTask';

export function RestoreScreen({ route }: ScreenProps<'Restore'>): ReactNode {
  const backup = useBackup();
  const resetToHome = useResetToHome();
  const task = useRestoreTask(
    (options) => backup.restoreVault(route.params.pointId, options),
    () => resetToHome('Your vault is restored'),
  );
  const startTask = useEffectEvent(task.startTask);
  useEffect(() => startTask(), []);

  return (
    <RestoreTaskView task={task} title="Restoring your vault" skipLabel="Restore everything else" />
  );
}
