import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { boxShadows, colors } from '@/theme';

const RING_OFFSET = 4;

interface Props {
  /** The corner radius of the parent that the ring surrounds. */
  cornerRadius: number;
}

export function SelectionRing({ cornerRadius }: Props): ReactElement {
  return <View style={[styles.ring, { borderRadius: cornerRadius + RING_OFFSET }]} />;
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    inset: -RING_OFFSET,
    borderWidth: 2,
    borderColor: colors.primary,
    boxShadow: boxShadows.highlight,
    pointerEvents: 'none',
  },
});
