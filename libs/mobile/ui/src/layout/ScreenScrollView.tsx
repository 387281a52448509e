import type { ReactNode } from 'react';
import { Platform, ScrollView, type ScrollViewProps } from 'react-native';

import { createStyles } from '../theme/createStyles';

/** For every vertical list: a tap reaches its control while the keyboard is open. */
export const SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: Platform.OS === 'ios' ? 'on-drag' : 'none',
} satisfies ScrollViewProps;

export const useContentStyles = createStyles(({ sizes, spacing }) => ({
  padding: { flexGrow: 1, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.xl },
  stack: { gap: sizes.contentGap },
}));

/** A screen's scrolling content, with the screen margin around and one gap between children. */
export function ScreenScrollView({ children }: { children: ReactNode }): ReactNode {
  const styles = useContentStyles();
  return (
    <ScrollView {...SCROLL_PROPS} contentContainerStyle={[styles.padding, styles.stack]}>
      {children}
    </ScrollView>
  );
}
