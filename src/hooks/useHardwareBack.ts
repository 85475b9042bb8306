import { useEffect, useEffectEvent } from 'react';

import { useAppContainer } from './useAppContainer';

/** While `isEnabled`, Android's Back calls `onBack` instead of leaving the screen. */
export function useHardwareBack(isEnabled: boolean, onBack: () => void): void {
  const { backButton } = useAppContainer().services;
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (isEnabled) return backButton.addPressListener(() => handleBack());
  }, [backButton, isEnabled]);
}
