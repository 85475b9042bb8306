import { useEffect } from 'react';

import { runInBackground } from '@/store/backgroundTask';

import { useAppContainer } from './useAppContainer';

/** Prevents the screen from locking while `isEnabled` and the component is mounted. */
export function useKeepAwake(isEnabled: boolean): void {
  const { display } = useAppContainer().services;

  useEffect(() => {
    if (!isEnabled) return;
    runInBackground('activate keep-awake', display.setKeepAwake(true));
    return () => runInBackground('deactivate keep-awake', display.setKeepAwake(false));
  }, [display, isEnabled]);
}
