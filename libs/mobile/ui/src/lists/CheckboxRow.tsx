import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../content/Icon';
import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/theme';
import { Row, type RowProps } from './Row';

interface CheckboxRowProps extends Omit<RowProps, 'onPress'> {
  checked: boolean | 'mixed';
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({ checked, onChange, leading, ...props }: CheckboxRowProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row
      role="checkbox"
      aria-checked={checked}
      hasChevron={false}
      onPress={() => onChange(checked !== true)}
      leading={
        <>
          <View style={[styles.box, checked && styles.checkedBox]}>
            {checked && (
              <Icon icon={checked === 'mixed' ? Minus : Check} size={16} color={colors.onPrimary} />
            )}
          </View>
          {leading}
        </>
      }
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
