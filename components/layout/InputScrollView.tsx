import { useRef, type RefObject } from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type View,
} from 'react-native';
import { SIZES } from '../../theme/tokens';

/** Leaves the field's hint or error visible too. */
const SPACE_BELOW_INPUT = SIZES.target;

/** A scroll view that keeps its focused input visible when the keyboard makes it shorter. */
export function InputScrollView(props: Omit<ScrollViewProps, 'onLayout' | 'onScroll'>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);

  function revealFocusedInput(event: LayoutChangeEvent) {
    const viewportHeight = event.nativeEvent.layout.height;
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || !contentRef.current) return;
    // The callback is not called for an input outside this scroll view.
    input.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = Math.min(top, top + height + SPACE_BELOW_INPUT - viewportHeight);
      if (offset > scrollOffsetRef.current) scrollViewRef.current?.scrollTo({ y: offset });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      innerViewRef={contentRef as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      // Android's scroll view does this by itself.
      onLayout={Platform.OS === 'ios' ? revealFocusedInput : undefined}
      onScroll={event => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
      }}
      scrollEventThrottle={16}
      {...props}
    />
  );
}
