import { memo, useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors, MAX_SCREEN_WIDTH, SCREEN_MARGIN } from '@/theme';

const GLOW_HEIGHT = 460;

const BackgroundGlow = memo(function BackgroundGlow(): ReactElement {
  const gradientId = useId();
  return (
    <Svg width="100%" height={GLOW_HEIGHT} style={styles.glow}>
      <Defs>
        <RadialGradient id={gradientId} cx="50%" cy="0%" r="100%">
          <Stop offset="0" stopColor={colors.backgroundGlow} />
          <Stop offset="1" stopColor={colors.background} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
});

interface Props {
  /** Omits the bottom inset, which the tab bar already covers. */
  hasTabBar?: boolean;
  children?: ReactNode;
}

/** The background and vertical safe area of a screen. Children apply the horizontal margin. */
export function Screen({ hasTabBar = false, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = hasTabBar ? 0 : Math.max(insets.bottom, SCREEN_MARGIN);

  return (
    <View style={styles.background}>
      <BackgroundGlow />
      <View style={[styles.content, { paddingTop: insets.top, paddingBottom }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1, backgroundColor: colors.background },
  glow: { position: 'absolute' },
  content: { flex: 1, width: '100%', maxWidth: MAX_SCREEN_WIDTH, alignSelf: 'center' },
});
