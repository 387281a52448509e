import { spacing } from '@hearthfile/design-tokens';
import { noop } from 'es-toolkit';
import { createContext, type ReactNode, useCallback, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';

import { SCROLL_PROPS, useContentStyles } from '../layout/ScreenScrollView';

/** Room for the error message that may appear below a field. */
const REVEAL_MARGIN = 40;

/** Scrolls a field into the visible part of the enclosing form. */
export const RevealFieldContext = createContext<(field: View | null) => void>(noop);

/** The scrolling content of an editor. It keeps the active field above the keyboard. */
export function FormScrollView({ children }: { children: ReactNode }): ReactNode {
  const contentStyles = useContentStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const activeFieldRef = useRef<View | null>(null);
  const viewport = useRef({ top: 0, height: 0 }).current;

  const revealField = useCallback(
    (field: View | null) => {
      activeFieldRef.current = field;
      if (!contentRef.current) return;
      field?.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const minOffset = top + height + REVEAL_MARGIN - viewport.height;
        const maxOffset = Math.max(0, top - spacing.lg);
        scrollViewRef.current?.scrollTo({
          y: Math.min(Math.max(viewport.top, minOffset), maxOffset),
        });
      });
    },
    [viewport],
  );

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const isKeyboardOpening = layout.height < viewport.height;
    viewport.height = layout.height;
    if (isKeyboardOpening) revealField(activeFieldRef.current);
  }

  return (
    <ScrollView
      {...SCROLL_PROPS}
      ref={scrollViewRef}
      scrollEventThrottle={16}
      onLayout={handleLayout}
      onScroll={({ nativeEvent }) => {
        viewport.top = nativeEvent.contentOffset.y;
      }}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[contentStyles.padding, contentStyles.stack, styles.content]}
      >
        <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg },
});
