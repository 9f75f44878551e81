import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useEffect, useRef } from 'react';
import { Keyboard, TextInput, type ScrollView, type ScrollViewProps } from 'react-native';

/** Keeps the hint or error under the focused input visible too. */
const INPUT_MARGIN = 48;

/** Returns the props of a scroll view that keeps its focused input in view while the keyboard is open. */
export function useScrollToFocusedInput() {
  const ref = useRef<ScrollView>(null);
  const navigation = use(NavigationContext);
  const scrollOffset = useRef(0);

  const scrollToFocusedInput = useCallback(() => {
    // Covered screens stay mounted. A screen outside a navigator has no `navigation`.
    if (!Keyboard.isVisible() || navigation?.isFocused() === false) return;
    // The types omit that no input may be focused.
    const input = TextInput.State.currentlyFocusedInput() as TextInput | null;
    ref.current?.getNativeScrollRef()?.measureInWindow((_x, viewportTop, _width, viewportHeight) =>
      input?.measureInWindow((_inputX, inputTop, _inputWidth, inputHeight) => {
        const hiddenHeight = inputTop + inputHeight + INPUT_MARGIN - viewportTop - viewportHeight;
        // A tall input keeps its first line in view.
        const distance = Math.min(hiddenHeight, inputTop - viewportTop);
        if (distance > 0) ref.current?.scrollTo({ y: scrollOffset.current + distance });
      }),
    );
  }, [navigation]);

  // iOS shrinks the scroll view before this event, and Android after it, which `onLayout` covers.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedInput);
    return () => subscription.remove();
  }, [scrollToFocusedInput]);

  return {
    ref,
    onLayout: scrollToFocusedInput,
    onScroll: ({ nativeEvent }) => void (scrollOffset.current = nativeEvent.contentOffset.y),
    scrollEventThrottle: 16,
  } satisfies ScrollViewProps & { ref: unknown };
}
