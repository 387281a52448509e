import type { RestorePoint } from '@hearthfile/backup';
import { formatList } from '@hearthfile/domain';
import { Button, Sheet } from '@hearthfile/ui';
import type { ReactNode } from 'react';

import { useAppNavigation } from '../../navigation/routes';
import { formatBackupTime, formatVaultCounts } from '../describeBackup';
import { useBackupStatus } from '../useBackup';

interface RestoreSheetProps {
  point: RestorePoint;
  onClose: () => void;
}

export function RestoreSheet({ point: { id, header }, onClose }: RestoreSheetProps): ReactNode {
  const navigation = useAppNavigation();
  const isVaultNew = useBackupStatus(({ storedPhase }) => storedPhase === 'nothingToBackUp');
  const time = header ? formatBackupTime(header.createdAt) : 'this backup';
  const contents = header ? formatList(formatVaultCounts(header)) : 'what it holds';

  function openScreen(name: 'Restore' | 'DeletedItems'): void {
    onClose();
    navigation.navigate(name, { pointId: id });
  }

  if (isVaultNew) {
    return (
      <Sheet
        title={`Restore from ${time}?`}
        message={`This brings ${contents} to this phone. Your backups stay as they are.`}
        onClose={onClose}
      >
        <Button label="Restore everything" onPress={() => openScreen('Restore')} />
        <Button variant="plain" label="Cancel" onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={`Go back to ${time}?`}
      message={`Your vault will be replaced with ${contents}. We back up what you have now first, so you can undo this.`}
      onClose={onClose}
    >
      <Button variant="danger" label="Restore everything" onPress={() => openScreen('Restore')} />
      <Button
        variant="secondary"
        label="Bring back only deleted items"
        onPress={() => openScreen('DeletedItems')}
      />
      <Button variant="plain" label="Cancel" onPress={onClose} />
    </Sheet>
  );
}
