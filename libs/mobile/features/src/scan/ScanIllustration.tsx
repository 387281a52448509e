import { colorsByScheme, tints } from '@hearthfile/design-tokens';
import { createStyles, Gradient } from '@hearthfile/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

// A picture of a card on a dark table, so its colors do not follow the scheme.
const { light, dark } = colorsByScheme;

const VIEWFINDER_PATH =
  'M42 58V42a14 14 0 0 1 14-14h16M286 28h16a14 14 0 0 1 14 14v16M316 182v16a14 14 0 0 1-14 14h-16M72 212H56a14 14 0 0 1-14-14v-16';

export function ScanIllustration(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      <Gradient colors={[light.accent, light.primary]} />
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 358 240"
        fill="none"
        strokeLinecap="round"
        style={styles.drawing}
      >
        <Path d={VIEWFINDER_PATH} stroke={dark.accent} strokeWidth={4} />
        <G transform="rotate(-5 179 120)">
          <Rect x={74} y={54} width={210} height={132} rx={11} fill={light.surfaceMuted} />
          <Path
            d="M74 79V65a11 11 0 0 1 11-11h188a11 11 0 0 1 11 11v14z"
            fill={tints.blue.light.foreground}
          />
          <Rect x={86} y={92} width={56} height={68} rx={6} fill={tints.blue.dark.foreground} />
          <Circle cx={114} cy={119} r={9} stroke={light.surface} strokeWidth={3.5} />
          <Path d="M99 144a15 15 0 0 1 30 0" stroke={light.surface} strokeWidth={3.5} />
          <Path d="M157 95h90" stroke={light.textMuted} strokeWidth={6} />
          <Path
            d="M157 113h66M157 130h100M157 147h58M157 164h34"
            stroke={dark.textMuted}
            strokeWidth={6}
          />
        </G>
      </Svg>
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  frame: { width: '100%', aspectRatio: 358 / 240, overflow: 'hidden', borderRadius: radii.sheet },
  drawing: { position: 'absolute' },
}));
