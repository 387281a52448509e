import { type Action, Button, Card, createStyles } from '@hearthfile/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface SuggestionCardProps {
  action: Action;
  onDismiss: () => void;
  /** The row that makes the suggestion. */
  children: ReactNode;
}

/** Stays on Home until the user accepts or dismisses it. */
export function SuggestionCard({ action, onDismiss, children }: SuggestionCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Card>
      <View>
        {children}
        <View style={styles.buttons}>
          <View style={styles.mainButton}>
            <Button {...action} />
          </View>
          <Button variant="plain" label="Dismiss" onPress={onDismiss} />
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    padding: sizes.cardPadding,
    paddingTop: spacing.xs,
  },
  mainButton: { flexGrow: 1, flexShrink: 1 },
}));
