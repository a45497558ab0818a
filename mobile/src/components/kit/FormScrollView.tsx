import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  View,
  type LayoutChangeEvent,
  type ScrollViewProps,
} from 'react-native';

/** Leaves room for the hint or error below a field. */
const FIELD_MARGIN = 32;

/** Keeps its focused field in view when the keyboard shortens it, and lets taps reach buttons. */
export function FormScrollView({
  ref,
  children,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffset = useRef(0);
  useImperativeHandle(ref, () => scrollRef.current as ScrollView, []);

  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!contentRef.current) return;
    // The callback does not run for a field outside this view.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const minOffset = Math.min(top, top + height + FIELD_MARGIN - layout.height);
        if (scrollOffset.current < minOffset) scrollRef.current?.scrollTo({ y: minOffset });
      },
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      // A browser scrolls to the focused field by itself.
      onLayout={Platform.OS === 'web' ? undefined : revealFocusedField}
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
      scrollEventThrottle={16}
      {...props}
    >
      <View ref={contentRef} collapsable={false}>
        {children}
      </View>
    </ScrollView>
  );
}
