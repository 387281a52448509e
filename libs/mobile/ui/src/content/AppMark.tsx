import { brandColors } from '@hearthfile/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Gradient } from './Gradient';

const CORNER_RADIUS_RATIO = 22 / 96;

export function AppMark({ size }: { size: number }): ReactNode {
  return (
    <View
      aria-hidden
      style={[styles.mark, { width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO }]}
    >
      <Gradient colors={brandColors.gradient} />
      <Svg width={size} height={size} viewBox="0 0 96 96" style={styles.drawing}>
        <Path
          fill={brandColors.roof}
          d="M44.6 18.3a5 5 0 0 1 6.8 0l21 19.2a5 5 0 0 1 1.6 3.7V62H22V41.2a5 5 0 0 1 1.6-3.7z"
        />
        <Path
          fill={brandColors.folder}
          d="M22 49a5 5 0 0 1 5-5h12.5a5 5 0 0 1 3.7 1.6L46.3 49H69a5 5 0 0 1 5 5v18a5 5 0 0 1-5 5H27a5 5 0 0 1-5-5z"
        />
        <Path
          fill={brandColors.heart}
          d="M48 70.5l-6.9-6.7a4.5 4.5 0 1 1 6.9-5.7 4.5 4.5 0 1 1 6.9 5.7z"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { overflow: 'hidden' },
  drawing: { position: 'absolute' },
});
