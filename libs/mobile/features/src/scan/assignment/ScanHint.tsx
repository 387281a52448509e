import { Banner } from '@hearthfile/ui';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactNode } from 'react';

import { useVaultQuery } from '../../app/vaultQueries';
import { useOpenPage } from '../../navigation/useOpenPage';
import { useScanSession } from '../ScanSession';

/** Warns of a duplicate file, or else suggests scanning the back of a license. */
export function ScanHint(): ReactNode {
  const { files, recordType } = useScanSession();
  const openPage = useOpenPage();
  const hashes = files.map((file) => file.draft.sha256);
  const { data: recordId } = useVaultQuery(['recordWithFile', hashes], async (vault) => {
    const documents = await Promise.all(hashes.map(vault.documents.findDocumentsBySha256));
    return documents.flat().find((document) => document.recordId)?.recordId ?? null;
  });

  if (recordId) {
    return (
      <Banner
        tone="warning"
        icon={CopyCheck}
        message="This file is already in your vault."
        action={{ label: 'Open its record', onPress: () => openPage('Record', { recordId }) }}
      />
    );
  }

  const pages = files.flatMap((file) => file.pages);
  const isFrontOnly = pages.length === 1 && pages[0]?.barcodes.length === 0;
  return (
    recordType.code === 'driversLicense' &&
    isFrontOnly && (
      <Banner
        tone="accent"
        icon={ScanBarcode}
        message="Add the back: if it has a barcode, that gives exact details."
      />
    )
  );
}
