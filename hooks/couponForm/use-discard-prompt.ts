import {
  StackActions,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type RefObject } from 'react';

import { useStackNavigation } from '@/hooks/use-stack-navigation';

/**
 * Holds back any navigation that would remove a changed form, until the user decides.
 * `isSavedRef` is a ref because Save navigates before the next render.
 */
export function useDiscardPrompt(hasChanges: boolean, isSavedRef: RefObject<boolean>) {
  const navigation = useStackNavigation();
  const route = useRoute();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isSavedRef.current) navigation.dispatch(action);
    else setPendingAction(action);
  });

  function discardChanges() {
    setPendingAction(null);
    if (pendingAction) navigation.dispatch(pendingAction);
  }

  function resumeEditing() {
    setPendingAction(null);
    // The action can come from a screen above the form, such as one that a reminder opened.
    if (!navigation.isFocused()) {
      const target = navigation.getState().key;
      navigation.dispatch({ ...StackActions.popTo(route.name, route.params), target });
    }
  }

  return { isPromptOpen: pendingAction !== null, discardChanges, resumeEditing };
}
