import { useRef } from 'react';
import { TextInput, type ScrollView, type View } from 'react-native';

// Leaves room for a field's label above its input.
const TOP_MARGIN = 48;
// The greatest height of a screen title. A smaller offset would leave the title half visible.
const MIN_SCROLL_OFFSET = 72;

export interface ScrollHandle {
  /** Scrolls a descendant to the top of the scroll view. */
  revealView: (view: View) => void;
}

/** Call `revealFocusedInput` from the scroll view's `onLayout`, which the keyboard triggers. */
export function useScrollIntoView() {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function revealView(view: Pick<View, 'measureLayout'>) {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) => {
      const offset = top - TOP_MARGIN;
      scrollViewRef.current?.scrollTo({ y: offset < MIN_SCROLL_OFFSET ? 0 : offset });
    });
  }

  function revealFocusedInput() {
    const focusedInput = TextInput.State.currentlyFocusedInput();
    // An input inside a sheet is not a descendant, and the sheet moves it itself.
    if (focusedInput && contentRef.current?.contains(focusedInput)) revealView(focusedInput);
  }

  return { scrollViewRef, contentRef, revealView, revealFocusedInput };
}
