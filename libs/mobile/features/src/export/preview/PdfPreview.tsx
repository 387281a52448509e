import { formatCount } from '@hearthfile/domain';
import type { CreatedPdf } from '@hearthfile/pdf';
import { Button, createStyles, Text, useAnnouncement, useShowToast } from '@hearthfile/ui';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

import { useLockState, useServices } from '../../app/AppRuntime';
import { TaskScreen } from '../../shared/TaskScreen';
import { OmissionsBanner } from './OmissionsBanner';
import { PdfFileView } from './PdfFileView';

interface PdfPreviewProps {
  pdf: CreatedPdf;
  /** Ignored when an attachment was left out, so that the user reads that notice first. */
  shouldShareOnMount: boolean;
  /** Called before the file is passed to the share sheet or the printer. */
  onSend: () => void;
}

export function PdfPreview({ pdf, shouldShareOnMount, onSend }: PdfPreviewProps): ReactNode {
  const styles = useStyles();
  const { printer, shareSheet } = useServices();
  const showToast = useShowToast();
  const isLocked = useLockState((state) => state.isLocked);
  useAnnouncement('Your PDF is ready');

  function sharePdf(): void {
    onSend();
    shareSheet
      .shareFile(pdf.path, 'application/pdf')
      .catch(() =>
        showToast({ isError: true, message: 'Couldn’t share the PDF. Please try again.' }),
      );
  }

  function printPdf(): void {
    onSend();
    printer
      .printPdf(pdf.path, pdf.name)
      .catch(() =>
        showToast({ isError: true, message: 'Couldn’t start printing. Please try again.' }),
      );
  }

  // The share sheet is a system view, so it would open above the lock gate.
  const shareIfRequested = useEffectEvent(() => {
    if (shouldShareOnMount && pdf.omissions.length === 0 && !isLocked) sharePdf();
  });
  useEffect(() => shareIfRequested(), []);

  return (
    <TaskScreen
      title="Preview"
      cancelLabel="Close"
      footer={
        <>
          <Button label="Share" icon={Share} onPress={sharePdf} />
          <Button label="Print" icon={Printer} variant="secondary" onPress={printPdf} />
        </>
      }
    >
      <View style={styles.summary}>
        <Text variant="caption" color="textMuted" align="center" numberOfLines={2}>
          {`${pdf.name}.pdf · ${formatCount(pdf.pageCount, 'page')}`}
        </Text>
        {pdf.omissions.length > 0 && <OmissionsBanner omissions={pdf.omissions} />}
      </View>
      <PdfFileView path={pdf.path} label={pdf.name} />
    </TaskScreen>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  summary: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.sm },
}));
