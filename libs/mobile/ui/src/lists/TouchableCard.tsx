import type { ReactNode } from 'react';

import { Touchable, type TouchableProps } from '../controls/Touchable';
import { createStyles } from '../theme/createStyles';

/** A card that is one button, such as a tile in a grid. */
export function TouchableCard({ style, ...props }: TouchableProps): ReactNode {
  const styles = useStyles();
  return <Touchable style={[styles.card, style]} {...props} />;
}

const useStyles = createStyles(({ colors, radii }) => ({
  card: {
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
