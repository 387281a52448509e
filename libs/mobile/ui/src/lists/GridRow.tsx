import { range } from 'es-toolkit';
import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { useIsLargeText } from '../theme/useIsLargeText';

export function useGridColumnCount(): number {
  return useIsLargeText() ? 1 : 2;
}

/** Tiles of equal width. The tiles of a row that is not full keep to their columns. */
export function GridRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const columnCount = useGridColumnCount();
  const tiles = Children.toArray(children);
  return (
    <View style={styles.row}>
      {range(columnCount).map((columnIndex) => (
        <View key={columnIndex} style={styles.cell}>
          {tiles[columnIndex]}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  row: { flexDirection: 'row', gap: sizes.gridGap },
  cell: { flex: 1 },
}));
