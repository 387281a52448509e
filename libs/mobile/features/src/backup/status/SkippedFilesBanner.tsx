import { formatCount, formatList } from '@hearthfile/domain';
import { Banner } from '@hearthfile/ui';
import type { Vault } from '@hearthfile/vault';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';

import { useVaultQuery } from '../../app/vaultQueries';
import { getDocumentTitle } from '../../documents/describeDocument';
import { useBackupStatus } from '../useBackup';

const MAX_NAME_COUNT = 5;

/** "Passport (Maya Rivera)" for each document or profile photo that the user still sees. */
async function listDocumentNames(vault: Vault, sha256s: readonly string[]): Promise<string[]> {
  const documents = await Promise.all(
    sha256s.map((sha256) => vault.documents.findDocumentsBySha256(sha256)),
  );
  return (await vault.profiles.listProfiles()).flatMap(({ id, name, photo }) => {
    const titles = documents
      .flat()
      .filter(({ profileId }) => profileId === id)
      .map(getDocumentTitle);
    if (photo && sha256s.includes(photo.sha256)) titles.push('Profile photo');
    return titles.map((title) => `${title} (${name})`);
  });
}

export function SkippedFilesBanner(): ReactNode {
  const sha256s = useBackupStatus((status) => status.skippedSha256s);
  const { data: names = [] } = useVaultQuery(
    ['skippedDocuments', sha256s],
    (vault) => listDocumentNames(vault, sha256s),
    { enabled: sha256s.length > 0 },
  );
  if (names.length === 0) return null;

  const omittedCount = names.length - MAX_NAME_COUNT;
  const listedNames =
    omittedCount > 0 ? [...names.slice(0, MAX_NAME_COUNT), `${omittedCount} more`] : names;
  return (
    <Banner
      tone="warning"
      icon={FileX}
      title={`${formatCount(names.length, 'document')} couldn’t be backed up`}
      message={`This phone can’t read ${formatList(listedNames)}. Remove and add ${names.length === 1 ? 'it' : 'them'} again.`}
    />
  );
}
