import { formatCount, joinDetails } from '@hearthfile/domain';
import { IconTile, Row } from '@hearthfile/ui';
import Files from 'lucide-react-native/icons/files';
import type { ReactNode } from 'react';

import { useVaultQuery } from '../app/vaultQueries';
import { abbreviateMinutes } from '../backup/status/describeStatus';
import { useBackupStatusTexts } from '../backup/status/useBackupStatusTexts';
import { useAppNavigation } from '../navigation/routes';

export function DocumentVaultRow(): ReactNode {
  const navigation = useAppNavigation();
  const backupStatus = useBackupStatusTexts();
  const { data: documentCount } = useVaultQuery(['documentCount'], (vault) =>
    vault.documents.countDocuments(),
  );
  return (
    <Row
      leading={<IconTile icon={Files} palette="accent" />}
      title="Document vault"
      subtitle={
        documentCount !== undefined &&
        joinDetails([formatCount(documentCount, 'document'), abbreviateMinutes(backupStatus.title)])
      }
      onPress={() => navigation.navigate('DocumentVault')}
    />
  );
}
