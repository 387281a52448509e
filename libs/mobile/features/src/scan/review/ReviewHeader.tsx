import { type Attachment, formatDate, getPossessiveName } from '@hearthfile/domain';
import { findHolderMismatch } from '@hearthfile/scanning';
import { Banner, createStyles, IconTile, Touchable } from '@hearthfile/ui';
import Maximize from 'lucide-react-native/icons/maximize-2';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AttachmentPreview } from '../../documents/AttachmentPreview';
import { Thumbnail } from '../../documents/Thumbnail';
import { useAssignedScanSession } from '../ScanSession';

const PREVIEW_HEIGHT = 150;
/** A card's front and back. Further pages are among the form's documents. */
const MAX_PREVIEW_COUNT = 2;

/** The original, and a notice when it seems to be someone else's. */
export function ReviewHeader(): ReactNode {
  const styles = useStyles();
  const { files } = useAssignedScanSession();
  const [openDraft, setOpenDraft] = useState<Attachment | null>(null);
  return (
    <>
      <View style={styles.previews}>
        {files.slice(0, MAX_PREVIEW_COUNT).map(({ draft }) => (
          <Touchable
            key={draft.sha256}
            aria-label={`Enlarge ${draft.fileName}`}
            onPress={() => setOpenDraft(draft)}
            style={styles.preview}
          >
            <Thumbnail content={draft} height={PREVIEW_HEIGHT} />
            <View style={styles.enlargeIcon}>
              <IconTile isRound icon={Maximize} size={30} />
            </View>
          </Touchable>
        ))}
      </View>
      <HolderMismatchNotice />
      {openDraft && <AttachmentPreview attachment={openDraft} onClose={() => setOpenDraft(null)} />}
    </>
  );
}

function HolderMismatchNotice(): ReactNode {
  const { profile, extraction } = useAssignedScanSession();
  const mismatch = findHolderMismatch(profile, extraction);
  if (!mismatch) return null;

  const { holderName, holderBirthDate } = extraction;
  const mismatchDetail =
    mismatch === 'birthDate' && holderBirthDate
      ? `The birth date on it is ${formatDate(holderBirthDate)}.`
      : `The name on it is ${holderName}.`;
  return (
    <Banner
      isAlert
      tone="warning"
      icon={UserRoundX}
      title={`Is this ${getPossessiveName(profile)}?`}
      message={`${mismatchDetail} Go back to choose someone else.`}
    />
  );
}

const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  previews: { flexDirection: 'row', gap: sizes.gridGap },
  preview: { flex: 1, borderRadius: radii.card },
  enlargeIcon: { position: 'absolute', right: spacing.xs, bottom: spacing.xs },
}));
