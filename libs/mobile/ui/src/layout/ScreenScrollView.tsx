import { sizes, spacing } from '@hearthfile/design-tokens';
import { type ReactNode, useContext } from 'react';
import { Platform, ScrollView, type ScrollViewProps, type ViewStyle } from 'react-native';

import { ContentBottomInsetContext } from './Screen';

/** For every vertical list: a tap reaches its control while the keyboard is open. */
export const SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: Platform.OS === 'ios' ? 'on-drag' : 'none',
} satisfies ScrollViewProps;

export function useContentStyles(): { padding: ViewStyle; stack: ViewStyle } {
  const paddingBottom = spacing.xl + useContext(ContentBottomInsetContext);
  return {
    padding: { flexGrow: 1, paddingHorizontal: sizes.screenMargin, paddingBottom },
    stack: { gap: sizes.contentGap },
  };
}

/** A screen's scrolling content, with the screen margin around and one gap between children. */
export function ScreenScrollView({ children }: { children: ReactNode }): ReactNode {
  const styles = useContentStyles();
  return (
    <ScrollView {...SCROLL_PROPS} contentContainerStyle={[styles.padding, styles.stack]}>
      {children}
    </ScrollView>
  );
}
