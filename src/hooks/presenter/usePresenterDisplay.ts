import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppContainer } from '@/hooks/useAppContainer';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import type { RootScreenProps } from '@/navigation/routes';
import { runInBackground } from '@/store/backgroundTask';

/** Keeps the screen awake. While `isFullScreen`, also locks landscape and hides the system bars. */
export function usePresenterDisplay(isFullScreen: boolean): void {
  const navigation = useNavigation<RootScreenProps<'Presenter'>['navigation']>();
  const { display } = useAppContainer().services;

  useKeepAwake(true);

  useEffect(() => {
    if (!isFullScreen) return;
    runInBackground('lock landscape', display.lockOrientation('landscape'));
    return () => runInBackground('lock portrait', display.lockOrientation('portrait'));
  }, [display, isFullScreen]);

  useEffect(() => {
    navigation.setOptions({
      autoHideHomeIndicator: isFullScreen,
      navigationBarHidden: isFullScreen,
    });
  }, [navigation, isFullScreen]);
}
