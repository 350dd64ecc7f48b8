import { useEffect, useRef, type RefObject } from 'react';
import { ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { space } from '../theme';

/** Room for a field's label above it, or its error beneath. */
const MARGIN = space.xxl;

/** A scroll view that brings its focused field back into sight when the keyboard has shrunk it. */
export function FormScroll(props: Omit<ScrollViewProps, 'onScroll' | 'onLayout'>) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const visible = useRef({ top: 0, height: 0 });

  useEffect(() => {
    function reveal() {
      if (!content.current) return;
      // A field outside this view is not measured.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        content.current,
        (_left, top, _width, height) => {
          const y = Math.min(top - MARGIN, top + height + MARGIN - visible.current.height);
          if (y > visible.current.top) scroller.current?.scrollTo({ y });
        },
      );
    }
    const watch = KeyboardEvents.addListener('keyboardDidShow', reveal);
    return () => watch.remove();
  }, []);

  return (
    <ScrollView
      ref={scroller}
      innerViewRef={content as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => void (visible.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => void (visible.current.height = nativeEvent.layout.height)}
      {...props}
    />
  );
}
