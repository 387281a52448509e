import type { ReactNode } from 'react';

import { Icon } from '../content/Icon';
import { createStyles } from '../theme/createStyles';
import type { Action } from './Action';
import { Touchable } from './Touchable';

interface IconButtonProps extends Required<Action> {
  size?: number;
  color?: string;
}

export function IconButton({ label, icon, size = 24, color, onPress }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon icon={icon} size={size} color={color} />
    </Touchable>
  );
}

const useStyles = createStyles(({ radii }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
}));
