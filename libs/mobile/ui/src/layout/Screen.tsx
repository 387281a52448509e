import { createContext, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../theme/createStyles';

/** True above a tab bar, which takes the bottom safe area itself. */
export const HasTabBarContext = createContext(false);

/** The safe area that scrolling content passes under, and so must add to its own padding. */
export const ContentBottomInsetContext = createContext(0);

interface ScreenProps {
  header?: ReactNode;
  /** The main actions, pinned above the keyboard or the bottom edge. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Keeps its content clear of the status bar, the home indicator and the keyboard. */
export function Screen({ header, footer, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useContext(HasTabBarContext) ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? -bottomInset : 0}
      style={styles.screen}
    >
      <View
        style={[
          styles.fill,
          {
            paddingTop: insets.top,
            paddingBottom: footer ? bottomInset : 0,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        {header}
        <ContentBottomInsetContext value={footer ? 0 : bottomInset}>
          <View style={styles.fill}>{children}</View>
        </ContentBottomInsetContext>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
}));
