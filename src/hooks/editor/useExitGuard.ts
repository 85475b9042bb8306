import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { useSaveStore } from './useEditorStores';

interface ExitGuard {
  /** Whether the presenter tried to leave and the save failed. */
  isExitBlocked: boolean;
  confirmExit(): void;
  cancelExit(): void;
}

/** Defers every way of leaving the editor until its changes are stored. */
export function useExitGuard(): ExitGuard {
  const navigation = useNavigation();
  const { status, saveChanges } = useSaveStore((state) => state);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(status !== 'saved', async ({ data: { action } }) => {
    if (!(await saveChanges())) setBlockedAction(action);
    // After a double tap, the first action has already removed the screen.
    else if (navigation.isFocused()) navigation.dispatch(action);
  });

  return {
    isExitBlocked: blockedAction !== null,
    confirmExit() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancelExit: () => setBlockedAction(null),
  };
}
