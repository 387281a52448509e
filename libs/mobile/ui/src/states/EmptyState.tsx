import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '../content/IconTile';
import { Text } from '../content/Text';
import type { Action } from '../controls/Action';
import { Button } from '../controls/Button';
import { createStyles } from '../theme/createStyles';
import type { PaletteName } from '../theme/theme';

interface EmptyStateProps {
  icon?: LucideIcon;
  palette?: PaletteName;
  /** Drawn instead of an icon. */
  illustration?: ReactNode;
  title: string;
  message: string;
  action?: Action;
  secondaryAction?: Action;
  children?: ReactNode;
}

/** Fills the free space with a picture, an explanation and the next step. */
export function EmptyState({
  icon,
  palette = 'accent',
  illustration,
  title,
  message,
  action,
  secondaryAction,
  children,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {icon ? <IconTile icon={icon} palette={palette} size={72} /> : illustration}
      <View style={styles.texts}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text variant="secondary" color="textMuted" align="center">
          {message}
        </Text>
      </View>
      {children}
      {action && (
        <View style={styles.actions}>
          <Button {...action} />
          {secondaryAction && <Button variant="plain" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  texts: { width: '100%', maxWidth: 300, gap: spacing.sm },
  actions: { alignSelf: 'stretch', alignItems: 'center', gap: spacing.sm },
}));
