import { useRef } from 'react';
import type { View } from 'react-native';

import type { InputName } from '@/domain/couponForm/formErrors';
import type { ScrollHandle } from '@/hooks/ui/use-scroll-into-view';

/** Scrolls the screen to the section that contains an input, also one that cannot take focus. */
export function useRevealInput() {
  const screenRef = useRef<ScrollHandle>(null);
  const sectionsRef = useRef(new Map<InputName, View | null>());

  function createSectionRef(...inputNames: InputName[]) {
    return (section: View | null) => {
      inputNames.forEach((inputName) => sectionsRef.current.set(inputName, section));
    };
  }

  function revealInput(inputName: InputName) {
    const section = sectionsRef.current.get(inputName);
    if (section) screenRef.current?.revealView(section);
  }

  return { screenRef, createSectionRef, revealInput };
}
