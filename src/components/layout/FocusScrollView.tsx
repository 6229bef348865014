import { type Ref, useImperativeHandle, useRef } from 'react';
import {
  type HostInstance,
  type LayoutChangeEvent,
  ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';

import { spacing } from '@/styles/tokens';

/** Leaves room for the hint or error under an input. */
const BOTTOM_MARGIN = spacing.xxxl;

/**
 * A scroll view for a `KeyboardAvoidingView`: when the keyboard shrinks it, it scrolls the focused
 * input back into view, which iOS does not do by itself.
 */
export function FocusScrollView({
  ref,
  ...scrollProps
}: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null!);
  const focusedInput = useRef<HostInstance | null>(null);
  const scrollOffset = useRef(0);
  useImperativeHandle(ref, () => scrollView.current!);

  function revealFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (!content.current) return;
    focusedInput.current?.measureLayout(content.current, (_left, top, _width, height) => {
      const minOffset = top + height + BOTTOM_MARGIN - layout.height;
      if (minOffset > scrollOffset.current) {
        scrollView.current?.scrollTo({ y: minOffset, animated: false });
      }
    });
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      {...scrollProps}
      ref={scrollView}
      innerViewRef={content}
      onFocus={(event) => {
        focusedInput.current = event.target;
        // The input is not in the content of a scroll view behind this one's window.
        event.stopPropagation();
      }}
      onBlur={() => {
        focusedInput.current = null;
      }}
      onScroll={(event) => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
        scrollProps.onScroll?.(event);
      }}
      onLayout={(event) => {
        revealFocusedInput(event);
        scrollProps.onLayout?.(event);
      }}
    />
  );
}
