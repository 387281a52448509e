import type { ColorRole } from '@hearthfile/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';

import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/theme';
import { useIsLargeText } from '../theme/useIsLargeText';

export interface RowProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-checked' | 'aria-expanded' | 'aria-label'
> {
  /** Text, or nested text spans. */
  title: ReactNode;
  subtitle?: ReactNode;
  maxSubtitleLineCount?: number;
  titleColor?: ColorRole;
  /** A plain icon in the title's color. */
  icon?: LucideIcon;
  /** A tile, avatar or check mark before the text. */
  leading?: ReactNode;
  /** A short, muted value after the text. */
  value?: string;
  /** A badge after the text. With large text it moves below, as `value` does. */
  badge?: ReactNode;
  /** A mark at the end of the row. */
  trailing?: ReactNode;
  /** A second control, beside the row's own touch target. */
  action?: ReactNode;
  /** Defaults to true for a row that can be pressed. */
  hasChevron?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function Row({
  title,
  subtitle,
  maxSubtitleLineCount,
  titleColor = 'text',
  icon,
  leading,
  value,
  badge,
  trailing,
  action,
  onPress,
  hasChevron = Boolean(onPress),
  isDisabled,
  ...accessibilityProps
}: RowProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();

  const content = (
    <>
      {icon && <Icon icon={icon} color={colors[titleColor]} />}
      {leading}
      <View style={isLargeText ? styles.stackedBody : styles.body}>
        <View style={isLargeText ? styles.stackedTexts : styles.texts}>
          <Text weight="medium" color={titleColor}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textMuted" numberOfLines={maxSubtitleLineCount}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text variant="secondary" color="textMuted">
            {value}
          </Text>
        ) : null}
        {badge}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={18} color={colors.textMuted} />}
    </>
  );

  return (
    <View style={styles.container}>
      {onPress ? (
        <Touchable
          onPress={onPress}
          disabled={isDisabled}
          style={styles.row}
          {...accessibilityProps}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.row}>
          {content}
        </View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    minHeight: sizes.rowHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: 9,
  },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedBody: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  texts: { flex: 1 },
  stackedTexts: { alignSelf: 'stretch' },
  action: { paddingRight: spacing.xs },
}));
