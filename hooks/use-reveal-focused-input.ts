import { useRef } from 'react';
import { TextInput, type ScrollView, type View } from 'react-native';

// Leaves room for the field's label above the input.
const TOP_MARGIN = 48;

/**
 * Keeps the focused input in view when the keyboard shrinks a scroll view.
 * Call `revealFocusedInput` from the scroll view's `onLayout`.
 */
export function useRevealFocusedInput() {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function revealFocusedInput() {
    const focusedInput = TextInput.State.currentlyFocusedInput();
    const content = contentRef.current;
    // An input inside a sheet is not a descendant, and the sheet moves it itself.
    if (!focusedInput || !content?.contains(focusedInput)) return;
    focusedInput.measureLayout(content, (_left, top) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - TOP_MARGIN) });
    });
  }

  return { scrollViewRef, contentRef, revealFocusedInput };
}
