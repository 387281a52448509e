import { IconButton, useTheme } from '@hearthfile/ui';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useState } from 'react';
import { Pressable } from 'react-native';

interface RevealableProps {
  label: string;
  buttonColor?: string;
  children: (isRevealed: boolean, toggleButton: ReactNode) => ReactNode;
}

/** A sensitive value. A tap anywhere on it reveals it; only its button masks it again. */
export function Revealable({ label, buttonColor, children }: RevealableProps): ReactNode {
  const { colors } = useTheme();
  const [isRevealed, setIsRevealed] = useState(false);
  const toggleButton = (
    <IconButton
      label={`${isRevealed ? 'Hide' : 'Show'} ${label}`}
      icon={isRevealed ? EyeOff : Eye}
      size={20}
      color={buttonColor ?? colors.textMuted}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => setIsRevealed(true)}>
      {children(isRevealed, toggleButton)}
    </Pressable>
  );
}
