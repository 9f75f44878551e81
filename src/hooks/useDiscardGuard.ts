import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface DiscardGuard {
  isPromptVisible: boolean;
  discardChanges: () => void;
  keepEditing: () => void;
  /** Leaves the screen without the prompt, after a save or a deletion. */
  closeScreen: () => void;
}

/** Intercepts the back button and gesture while `isDirty`. Render it with `DiscardDialog`. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isClosing = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isClosing.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isPromptVisible: blockedAction !== null,
    discardChanges() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    keepEditing: () => setBlockedAction(null),
    closeScreen() {
      if (isClosing.current) return;
      isClosing.current = true;
      navigation.goBack();
    },
  };
}
