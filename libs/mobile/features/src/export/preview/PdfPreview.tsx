import { formatCount } from '@hearthfile/domain';
import type { CreatedPdf } from '@hearthfile/pdf';
import { Banner, Button, createStyles, Text, useAnnouncement, useShowToast } from '@hearthfile/ui';
import FileX from 'lucide-react-native/icons/file-x';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { ScrollView } from 'react-native';

import { useLockState, useServices } from '../../app/AppRuntime';
import { TaskScreen } from '../../common/TaskScreen';
import { PdfFileView } from '../../documents/PdfFileView';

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
      <ScrollView style={styles.summary} contentContainerStyle={styles.summaryContent}>
        <Text variant="caption" color="textMuted" align="center">
          {`${pdf.name}.pdf · ${formatCount(pdf.pageCount, 'page')}`}
        </Text>
        {pdf.omissions.length > 0 && (
          <Banner
            isAlert
            tone="warning"
            icon={FileX}
            title={`${formatCount(pdf.omissions.length, 'attachment')} left out`}
            message={pdf.omissions.join('\n')}
          />
        )}
      </ScrollView>
      <PdfFileView
        path={pdf.path}
        label={pdf.name}
        errorTexts={{
          title: 'Couldn’t show the preview',
          message: 'You can still share or print the PDF.',
        }}
      />
    </TaskScreen>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  summary: { flexGrow: 0, maxHeight: '40%' },
  summaryContent: {
    gap: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing.sm,
  },
}));
