import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../lists/Card';
import { createStyles } from '../theme/createStyles';

const TITLE_WIDTHS = ['62%', '48%', '70%', '40%'] as const;

/** The outline of a list, shown while its rows load. */
export function Skeleton(): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <Card>
        {TITLE_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={[styles.line, { width }]} />
              <View style={[styles.line, styles.shortLine]} />
            </View>
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: 10,
  },
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 12, borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  shortLine: { width: '30%', height: 10 },
}));
