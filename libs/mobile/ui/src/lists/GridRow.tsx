import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';

export const GRID_COLUMN_COUNT = 2;

/** One or two tiles of equal width. A single tile keeps to its column. */
export function GridRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const [firstTile, secondTile] = Children.toArray(children);
  return (
    <View style={styles.row}>
      <View style={styles.cell}>{firstTile}</View>
      <View style={styles.cell}>{secondTile}</View>
    </View>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  row: { flexDirection: 'row', gap: sizes.gridGap },
  cell: { flex: 1 },
}));
