import { useRef } from 'react';
import type { ScrollView, ScrollViewProps, TextInput } from 'react-native';

/** Kept clear under the field, for its message and a glimpse of the next. */
const ROOM_BELOW = 56;

/**
 * Props for a scroll view that holds text fields. The keypad shrinks the view,
 * and the field being typed in is then scrolled into what is left of it.
 */
export const useFieldInView = (getScrollView: () => ScrollView | null) => {
  const scrolledBy = useRef(0);
  const focused = useRef<Pick<TextInput, 'measureInWindow'>>(null);

  const reveal = () =>
    requestAnimationFrame(() => {
      const scrollView = getScrollView();
      focused.current?.measureInWindow((_x, fieldTop, _width, fieldHeight) =>
        scrollView
          ?.getNativeScrollRef()
          ?.measureInWindow((_left, top, _across, height) => {
            const hiddenBy =
              fieldTop + fieldHeight + ROOM_BELOW - (top + height);
            const distance = Math.min(hiddenBy, fieldTop - top);
            if (distance > 0 && focused.current) {
              scrollView.scrollTo({
                y: scrolledBy.current + distance,
                animated: false,
              });
            }
          }),
      );
    });

  return {
    keyboardShouldPersistTaps: 'handled',
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => {
      scrolledBy.current = nativeEvent.contentOffset.y;
    },
    onFocus: ({ target }) => {
      // A button can take focus too, and must not move from under the finger.
      focused.current = 'isFocused' in target ? target : null;
      reveal();
    },
    onBlur: () => {
      focused.current = null;
    },
    onLayout: reveal,
  } satisfies ScrollViewProps;
};
