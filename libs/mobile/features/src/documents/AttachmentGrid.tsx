import { type Attachment, isPasswordProtected } from '@hearthfile/domain';
import type { ImportedFile } from '@hearthfile/scanning';
import { COMPACT_MAX_FONT_SCALE, createStyles, Icon, Text, Touchable } from '@hearthfile/ui';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ImportSheet } from './ImportSheet';
import { Thumbnail } from './Thumbnail';

const TILE_WIDTH = 104;
const TILE_HEIGHT = 78;

export const PASSWORD_PROTECTED_MESSAGE =
  'This PDF needs a password, so it couldn’t be read. It’s kept as it is.';

interface AttachmentGridProps<Item extends Attachment> {
  attachments: readonly Item[];
  addLabel?: string;
  onOpen: (attachment: Item) => void;
  onImport: (files: ImportedFile[]) => void;
}

/** Thumbnails, followed by the tile that adds another document. */
export function AttachmentGrid<Item extends Attachment>({
  attachments,
  addLabel,
  onOpen,
  onImport,
}: AttachmentGridProps<Item>): ReactNode {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={styles.grid}>
      {attachments.map((attachment) => (
        <Touchable
          key={attachment.sha256}
          aria-label={`Open ${attachment.fileName}`}
          onPress={() => onOpen(attachment)}
          style={styles.tile}
        >
          <Thumbnail content={attachment} height={TILE_HEIGHT} />
        </Touchable>
      ))}
      <Touchable
        aria-label={addLabel ?? 'Add a document'}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.tile, styles.addTile]}
      >
        <Icon icon={Plus} />
        <Text variant="caption" weight="medium" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {addLabel ?? 'Add'}
        </Text>
      </Touchable>
      {attachments.some(isPasswordProtected) && (
        <Text variant="caption" color="textMuted" style={styles.note}>
          {PASSWORD_PROTECTED_MESSAGE}
        </Text>
      )}
      <ImportSheet
        title={addLabel ?? 'Add a document'}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onImport={onImport}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: sizes.gridGap },
  tile: { width: TILE_WIDTH, height: TILE_HEIGHT, borderRadius: radii.control },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
  },
  note: { width: '100%' },
}));
