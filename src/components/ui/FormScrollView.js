import { useEffect, useImperativeHandle, useRef } from 'react';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';

// Leaves room for the error text under the focused input.
const FOCUSED_INPUT_CLEARANCE = 40;

/** A ScrollView that brings the focused input back into view after the keyboard shrinks it. */
export function FormScrollView({ ref, contentStyle, children, ...scrollProps }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const offsetRef = useRef(0);
  const heightRef = useRef(0);

  useImperativeHandle(ref, () => scrollRef.current, []);

  function revealFocusedInput() {
    // measureLayout skips the callback when the input belongs to another scroll view.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (x, y, width, height) => {
        const offset = Math.min(y, y + height + FOCUSED_INPUT_CLEARANCE - heightRef.current);
        if (offset > offsetRef.current) scrollRef.current?.scrollTo({ y: offset });
      },
    );
  }

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, []);

  function handleLayout(event) {
    heightRef.current = event.nativeEvent.layout.height;
    // Android resizes after keyboardDidShow; iOS resizes before it.
    if (Keyboard.isVisible()) revealFocusedInput();
  }

  function handleScroll(event) {
    offsetRef.current = event.nativeEvent.contentOffset.y;
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      // A page with no control must still scroll from a keyboard.
      tabIndex={0}
      scrollEventThrottle={32}
      onLayout={handleLayout}
      onScroll={handleScroll}
      {...scrollProps}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
