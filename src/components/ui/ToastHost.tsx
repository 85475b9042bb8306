import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastStore } from '@/hooks/useAppContainer';
import { useContentWidth } from '@/hooks/useContentWidth';
import { boxShadows, colors, radii } from '@/theme';

import { Banner } from './Banner';

const TOAST_DURATION_MS = 4000;
const HEADER_HEIGHT = 60;
const TOAST_ICONS = { info: Info, success: CircleCheck, danger: CircleAlert };

/** Shows the current toast below the header's buttons, where the keyboard cannot cover it. */
export function ToastHost(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const width = useContentWidth();
  const toast = useToastStore((state) => state.toast);
  const hideToast = useToastStore((state) => state.hideToast);

  useEffect(() => {
    if (!toast) return;
    const timeoutId = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast, hideToast]);

  if (!toast) return null;
  return (
    <Animated.View
      entering={FadeIn}
      exiting={FadeOut}
      style={[styles.toast, { top: insets.top + HEADER_HEIGHT, width }]}>
      <Banner icon={TOAST_ICONS[toast.tone]} tone={toast.tone} message={toast.message} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    borderRadius: radii.iconTile,
    backgroundColor: colors.sheet,
    boxShadow: boxShadows.overlay,
    pointerEvents: 'none',
  },
});
