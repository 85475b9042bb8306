import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme';

import { Card } from './Card';

interface Props {
  children: ReactNode;
}

/** A card of `ListRow`s with dividers between them. */
export function ListGroup({ children }: Props): ReactElement {
  return (
    <Card style={styles.group}>
      {Children.map(Children.toArray(children), (row, rowIndex) => (
        <View style={rowIndex > 0 && styles.divider}>{row}</View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { overflow: 'hidden' },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
});
