import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN } from '@/theme';

interface Props {
  direction?: 'column' | 'row';
  children: ReactNode;
}

/** The buttons at the bottom of a screen, below its scrolling content. */
export function ActionBar({ direction = 'column', children }: Props): ReactElement {
  return <View style={[styles.bar, { flexDirection: direction }]}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: { gap: 10, paddingHorizontal: SCREEN_MARGIN, paddingTop: 10 },
});
