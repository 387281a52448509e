import type { ColorRole } from '@hearthfile/design-tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../content/Text';
import { createStyles } from '../theme/createStyles';

export interface SectionHeaderProps {
  title: string;
  titleColor?: ColorRole;
  count?: number;
  leading?: ReactNode;
}

export function SectionHeader({
  title,
  titleColor = 'textMuted',
  count,
  leading,
}: SectionHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {leading}
      <Text role="heading" variant="overline" color={titleColor} style={styles.title}>
        {title}
      </Text>
      {count !== undefined && (
        <Text variant="caption" color="textMuted">
          {count}
        </Text>
      )}
    </View>
  );
}

export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }): ReactNode {
  return (
    <View>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 2,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
}));
