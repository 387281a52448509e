import { sizes } from '@hearthfile/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type PaletteName, useTheme } from '../theme/theme';
import { Icon } from './Icon';

const CORNER_RADIUS_RATIO = 0.3;

interface IconTileProps {
  icon: LucideIcon;
  palette?: PaletteName;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  palette = 'neutral',
  size = sizes.iconTile,
  isRound,
}: IconTileProps): ReactNode {
  const { foreground, background } = useTheme().palettes[palette];
  const borderRadius = size * (isRound ? 0.5 : CORNER_RADIUS_RATIO);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: background },
      ]}
    >
      <Icon icon={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
