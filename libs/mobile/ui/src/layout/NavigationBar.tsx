import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../content/Icon';
import { COMPACT_MAX_FONT_SCALE, Text } from '../content/Text';
import type { Action } from '../controls/Action';
import { Touchable } from '../controls/Touchable';
import { createStyles } from '../theme/createStyles';

interface NavigationBarProps {
  /** Its label is the name of the previous screen, or empty when that has none. */
  backAction?: Action;
  /** The buttons at the end of the bar. */
  children: ReactNode;
}

export function NavigationBar({ backAction, children }: NavigationBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      {backAction && (
        <Touchable
          aria-label={backAction.label ? `Back to ${backAction.label}` : 'Back'}
          onPress={backAction.onPress}
          style={styles.backButton}
        >
          <Icon icon={ChevronLeft} size={28} />
          <Text
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.backLabel}
          >
            {backAction.label || 'Back'}
          </Text>
        </Touchable>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  bar: {
    height: sizes.barHeight,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
  },
  backButton: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 2,
    paddingRight: spacing.sm,
    borderRadius: radii.control,
  },
  backLabel: { flexShrink: 1 },
  actions: { marginLeft: 'auto', flexDirection: 'row', alignItems: 'center' },
}));
