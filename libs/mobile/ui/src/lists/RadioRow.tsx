import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { Icon } from '../content/Icon';
import { useTheme } from '../theme/theme';
import { Row, type RowProps } from './Row';

interface RadioRowProps extends RowProps {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, ...props }: RadioRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      hasChevron={false}
      trailing={isSelected && <Icon icon={CircleCheck} size={24} color={colors.accent} />}
      {...props}
    />
  );
}
