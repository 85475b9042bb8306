import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SheetHost } from '@/components/ui/SheetHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { useResumePhotoPick } from '@/hooks/editor/useResumePhotoPick';
import { useAppLifecycle } from '@/hooks/useAppLifecycle';
import { colors } from '@/theme';

import { RootNavigator } from './RootNavigator';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.primary },
};

interface Props {
  onReady: () => void;
}

/** The navigator, with the sheets and toasts that are drawn above every screen. */
export function AppNavigation({ onReady }: Props): ReactElement {
  const navigationRef = useNavigationContainerRef();
  const resumePhotoPick = useResumePhotoPick(navigationRef);
  useAppLifecycle();

  function handleReady(): void {
    resumePhotoPick();
    onReady();
  }

  return (
    <NavigationContainer ref={navigationRef} theme={NAVIGATION_THEME} onReady={handleReady}>
      <SheetHost>
        <RootNavigator />
      </SheetHost>
      <ToastHost />
    </NavigationContainer>
  );
}
