import { isPasswordProtected } from '@hearthfile/domain';
import { createStyles, Icon, useTheme } from '@hearthfile/ui';
import type { DocumentContent } from '@hearthfile/vault';
import FileLock from 'lucide-react-native/icons/file-lock';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';

import { useImageUri } from './useImageUri';

interface ThumbnailProps {
  content: DocumentContent;
  height: number;
}

/** The uncropped thumbnail, or a placeholder icon while none is available. */
export function Thumbnail({ content, height }: ThumbnailProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { data: uri } = useImageUri(content, 'thumbnail');
  return (
    <View aria-hidden style={[styles.frame, { height }]}>
      {uri ? (
        <Image source={{ uri }} resizeMode="contain" style={styles.image} />
      ) : (
        <Icon
          icon={isPasswordProtected(content) ? FileLock : FileText}
          size={28}
          color={colors.controlBorder}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    backgroundColor: colors.surfaceMuted,
  },
  image: { width: '100%', height: '100%' },
}));
