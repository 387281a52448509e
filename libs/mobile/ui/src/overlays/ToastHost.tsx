import { durationsMs } from '@hearthfile/design-tokens';
import { noop } from 'es-toolkit';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { useAnnouncement } from '../content/useAnnouncement';
import type { Action } from '../controls/Action';
import { TextButton } from '../controls/TextButton';
import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/theme';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 8000;

interface Toast {
  message: string;
  isError?: boolean;
  action?: Action;
}

const ShowToastContext = createContext<(toast: Toast) => void>(noop);

export function useShowToast(): (toast: Toast) => void {
  return useContext(ShowToastContext);
}

/** Shows one toast at a time above its children. */
export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  useEffect(() => {
    if (!toast) return;
    const durationMs = toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      {children}
      {toast && <ToastView {...toast} onClose={() => setToast(null)} />}
    </ShowToastContext>
  );
}

function ToastView({
  message,
  isError,
  action,
  onClose,
}: Toast & { onClose: () => void }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useAnnouncement(message);

  function runAction(): void {
    onClose();
    action?.onPress();
  }

  return (
    <Animated.View
      entering={FadeIn.duration(durationsMs.fast)}
      exiting={FadeOut.duration(durationsMs.fast)}
      style={[styles.position, { marginBottom: insets.bottom }, !action && styles.passive]}
    >
      <View role="alert" style={styles.toast}>
        <Icon icon={isError ? TriangleAlert : CircleCheck} color={colors.onPrimary} />
        <Text variant="secondary" weight="medium" color="onPrimary" style={styles.message}>
          {message}
        </Text>
        {action && <TextButton label={action.label} color="onPrimary" onPress={runAction} />}
      </View>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  // Clear of both the tab bar and a screen's main button.
  position: {
    position: 'absolute',
    left: sizes.screenMargin,
    right: sizes.screenMargin,
    bottom: sizes.tabBarHeight + sizes.buttonHeight + spacing.xl,
  },
  passive: { pointerEvents: 'none' },
  toast: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.sheet + spacing.xs,
    backgroundColor: colors.primary,
    boxShadow: `0 6px 20px ${colors.scrim}`,
  },
  message: { flexShrink: 1, paddingVertical: spacing.md, paddingHorizontal: 10 },
}));
