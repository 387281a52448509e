import { formatCount } from '@hearthfile/domain';
import { IconTile, Row } from '@hearthfile/ui';
import Files from 'lucide-react-native/icons/files';
import type { ReactNode } from 'react';

import { useVaultQuery } from '../app/vaultQueries';
import { useAppNavigation } from '../navigation/routes';

export function DocumentVaultRow(): ReactNode {
  const navigation = useAppNavigation();
  const { data: documentCount } = useVaultQuery(['documentCount'], (vault) =>
    vault.documents.countDocuments(),
  );
  return (
    <Row
      leading={<IconTile icon={Files} palette="accent" />}
      title="Document vault"
      subtitle={documentCount !== undefined && formatCount(documentCount, 'document')}
      onPress={() => navigation.navigate('DocumentVault')}
    />
  );
}
