import { durationsMs } from '@hearthfile/design-tokens';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  FadeIn,
  FadeOut,
  SlideInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { Text } from '../content/Text';
import { createStyles } from '../theme/createStyles';
import { SheetPortal } from './SheetHost';
import { useDialogProps } from './useDialogProps';

const DISMISS_DRAG_DISTANCE = 80;

export interface SheetProps {
  title: string;
  message?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet(props: SheetProps): ReactNode {
  return (
    <SheetPortal>
      <SheetPanel {...props} />
    </SheetPortal>
  );
}

function SheetPanel({ title, message, onClose, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dialogProps = useDialogProps(title, onClose);

  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragDistance.get() }] }));
  const dragGesture = usePanGesture({
    onUpdate: ({ translationY }) => dragDistance.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY }) => {
      if (translationY > DISMISS_DRAG_DISTANCE) scheduleOnRN(onClose);
      else dragDistance.set(withTiming(0, { duration: durationsMs.fast }));
    },
  });

  return (
    <Animated.View
      entering={FadeIn.duration(durationsMs.fast)}
      exiting={FadeOut.duration(durationsMs.fast)}
      style={styles.scrim}
    >
      <KeyboardAvoidingView {...dialogProps} behavior="padding" style={styles.container}>
        <Pressable
          role="button"
          aria-label="Close"
          onPress={onClose}
          style={[styles.backdrop, { marginTop: insets.top }]}
        />
        <Animated.View
          entering={SlideInDown.duration(durationsMs.standard)}
          style={styles.shrinking}
        >
          <Animated.View style={[styles.panel, { paddingBottom: insets.bottom }, dragStyle]}>
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                <Text role="heading" variant="title">
                  {title}
                </Text>
              </View>
            </GestureDetector>
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {message ? (
                <Text variant="secondary" color="textMuted" style={styles.message}>
                  {message}
                </Text>
              ) : null}
              {children}
            </ScrollView>
          </Animated.View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  scrim: { position: 'absolute', inset: 0, overflow: 'hidden', backgroundColor: colors.scrim },
  container: { flex: 1 },
  backdrop: { flexGrow: 1, minHeight: sizes.touchTarget },
  shrinking: { flexShrink: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    gap: spacing.lg,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.controlBorder,
  },
  content: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.md },
  message: { marginBottom: spacing.md },
}));
