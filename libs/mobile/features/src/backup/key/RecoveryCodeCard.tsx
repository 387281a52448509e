import { Card, createStyles, Text, useIsLargeText } from '@hearthfile/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export function RecoveryCodeCard({ code }: { code: string }): ReactNode {
  const styles = useStyles();
  const width = useIsLargeText() ? '50%' : '25%';
  return (
    <Card>
      <View testID="recoveryCode" style={styles.grid}>
        {code.split('-').map((group, index) => (
          // The spaces make a screen reader spell the group.
          <Text
            key={index}
            aria-label={[...group].join(' ')}
            weight="semibold"
            align="center"
            style={[styles.group, { width }]}
          >
            {group}
          </Text>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xl,
  },
  group: { letterSpacing: 1, fontVariant: ['tabular-nums'] },
}));
