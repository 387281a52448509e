import type { RestorePoint } from '@hearthfile/backup';
import { joinDetails } from '@hearthfile/domain';
import { IconTile, Row } from '@hearthfile/ui';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';

import { useToday } from '../app/useToday';
import { formatBackupDay, formatVaultCounts } from './describeBackup';

export function RestoreOfferRow({ offer: { header } }: { offer: RestorePoint }): ReactNode {
  const today = useToday();
  return (
    <Row
      leading={<IconTile icon={History} palette="accent" />}
      title="We found your vault"
      subtitle={
        header
          ? joinDetails([formatBackupDay(header.createdAt, today), ...formatVaultCounts(header)])
          : 'Backed up from another phone'
      }
    />
  );
}
