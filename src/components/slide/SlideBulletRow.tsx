import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View, type StyleProp, type TextStyle } from 'react-native';

import { getBulletMarker } from '@/scene/bullets';
import { forceDirection } from '@/scene/text/direction';
import type { Direction, SceneBullet } from '@/scene/types';

import { SLIDE_TEXT_PROPS } from './slideStyles';

interface Props {
  bullet: SceneBullet;
  direction: Direction;
  pointIndex: number;
  scale: number;
  /** The style of the point's text, which the marker shares. */
  textStyle: StyleProp<TextStyle>;
  /** The point's `Text` or `TextInput`. */
  children: ReactNode;
}

/** Draws a point's marker beside `children`, on the side at which `direction` starts. */
export function SlideBulletRow({
  bullet,
  direction,
  pointIndex,
  scale,
  textStyle,
  children,
}: Props): ReactElement {
  return (
    <View style={direction === 'rtl' ? styles.reversedRow : styles.row}>
      <Text
        {...SLIDE_TEXT_PROPS}
        style={[textStyle, { width: bullet.indent * scale, color: bullet.color.hex }]}>
        {forceDirection(getBulletMarker(bullet.type, pointIndex), direction)}
      </Text>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  reversedRow: { flexDirection: 'row-reverse' },
  content: { flex: 1 },
});
