import { bodyFontFamilies } from '@hearthfile/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';

import { type PaletteName, useTheme } from '../theme/theme';
import { Icon } from './Icon';

const DIAMETERS = { inline: 24, row: 40, grid: 44, header: 56, profile: 72, editor: 96 };
const INITIALS_SIZE_RATIO = 0.37;

export type AvatarSize = keyof typeof DIAMETERS;

interface AvatarProps {
  size: AvatarSize;
  palette: PaletteName;
  /** Initials or an icon, shown when there is no image. */
  fallback: string | LucideIcon;
  imageUri?: string | null;
}

export function Avatar({ size, palette, fallback, imageUri }: AvatarProps): ReactNode {
  const { foreground, background } = useTheme().palettes[palette];
  const diameter = DIAMETERS[size];
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        {
          width: diameter,
          height: diameter,
          borderRadius: diameter / 2,
          backgroundColor: background,
        },
      ]}
    >
      {typeof fallback === 'string' ? (
        <Text
          allowFontScaling={false}
          style={[styles.initials, { color: foreground, fontSize: diameter * INITIALS_SIZE_RATIO }]}
        >
          {fallback}
        </Text>
      ) : (
        <Icon icon={fallback} size={diameter / 2} color={foreground} />
      )}
      {imageUri ? <Image source={{ uri: imageUri }} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  initials: { fontFamily: bodyFontFamilies.semibold },
});
