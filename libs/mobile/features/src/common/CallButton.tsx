import { getDialableNumber } from '@hearthfile/domain';
import { createStyles, IconTile, Touchable, useShowToast } from '@hearthfile/ui';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

interface CallButtonProps {
  /** As the user typed it. Nothing is rendered when it holds no number. */
  phoneText: string;
  calleeName: string;
}

export function CallButton({ phoneText, calleeName }: CallButtonProps): ReactNode {
  const styles = useStyles();
  const showToast = useShowToast();
  const dialableNumber = getDialableNumber(phoneText);
  if (!dialableNumber) return null;

  function startCall(): void {
    Linking.openURL(`tel:${dialableNumber}`).catch(() =>
      showToast({ isError: true, message: `The call didn’t start. The number is ${phoneText}.` }),
    );
  }

  return (
    <Touchable aria-label={`Call ${calleeName}`} onPress={startCall} style={styles.button}>
      <IconTile isRound icon={Phone} palette="accent" />
    </Touchable>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: spacing.sm,
    borderRadius: radii.pill,
  },
}));
