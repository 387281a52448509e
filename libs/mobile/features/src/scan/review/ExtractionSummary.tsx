import { formatCount, isPasswordProtected } from '@hearthfile/domain';
import type { ImportedFile } from '@hearthfile/scanning';
import { Banner } from '@hearthfile/ui';
import ScanText from 'lucide-react-native/icons/scan-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';

import { PASSWORD_PROTECTED_MESSAGE } from '../../documents/AttachmentGrid';
import { ImportSheet } from '../../documents/ImportSheet';
import { useAppNavigation } from '../../navigation/routes';
import { useScanSession } from '../ScanSession';

/** Shows the number of extracted values, or a notice when there are none. */
export function ExtractionSummary({ warningCount }: { warningCount: number }): ReactNode {
  const [extracted] = useScanSession().extraction.records;
  if (!extracted) return <UnreadableNotice />;

  const filledCount = Object.keys(extracted.values).length + (extracted.expiresOn ? 1 : 0);
  const advice = warningCount > 0 ? `Check the ${warningCount} highlighted.` : 'Look them over.';
  return (
    <Banner
      isAlert
      tone="accent"
      icon={ScanText}
      message={`${formatCount(filledCount, 'detail')} filled in. ${advice}`}
    />
  );
}

function UnreadableNotice(): ReactNode {
  const navigation = useAppNavigation();
  const { files, setFiles } = useScanSession();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function restartScan(newFiles: ImportedFile[]): void {
    navigation.goBack();
    setFiles(newFiles);
  }

  return (
    <>
      <Banner
        isAlert
        tone="warning"
        icon={TriangleAlert}
        title="Couldn't read details; fill them in"
        message={
          files.some(({ draft }) => isPasswordProtected(draft))
            ? PASSWORD_PROTECTED_MESSAGE
            : undefined
        }
        action={{ label: 'Scan again', onPress: () => setIsSheetOpen(true) }}
      />
      <ImportSheet
        title="Scan again"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onImport={restartScan}
      />
    </>
  );
}
