import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import {
  Keyboard,
  ScrollView,
  TextInput,
  type ScrollViewProps,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Enough for the hint or the error under a field. */
const ROOM_BELOW = 64;

/** Scrolls, and brings the focused field back into view when the keyboard or a notice takes its place. */
export function FieldScroller(props: ScrollViewProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const view = useRef({ top: 0, height: 0 });
  const isStill = useReducedMotion();

  function reveal(top: number, height: number): void {
    const y = Math.min(top, top + height + ROOM_BELOW - view.current.height);
    if (y > view.current.top) {
      scroller.current?.scrollTo({ y, animated: !isStill });
    }
  }

  function revealFocusedField(): void {
    const frame =
      Keyboard.isVisible() && scroller.current?.getNativeScrollRef();
    if (frame) {
      // It measures from the top of the content, and gives no answer for a field that is elsewhere.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        frame,
        (_left, top, _width, height) => reveal(top, height),
      );
    }
  }

  const onKeyboard = useEffectEvent(revealFocusedField);
  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', () =>
      onKeyboard(),
    );
    return () => listener.remove();
  }, []);

  return (
    <ScrollView
      {...props}
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        view.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        view.current.height = nativeEvent.layout.height;
        revealFocusedField();
      }}
    />
  );
}
