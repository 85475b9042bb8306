import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { DECK_ROW_GAP, useDeckRowMetrics } from '@/hooks/decks/useDeckRowMetrics';
import { colors, radii, SCREEN_MARGIN } from '@/theme';

const ROW_OPACITIES = [1, 0.65, 0.3];

export function DeckListSkeleton(): ReactElement {
  const { rowHeight, thumbnailSize } = useDeckRowMetrics();

  return (
    <View accessible role="progressbar" aria-label="Loading decks" style={styles.list}>
      {ROW_OPACITIES.map((opacity) => (
        <Card key={opacity} style={[styles.row, { height: rowHeight - DECK_ROW_GAP, opacity }]}>
          <View style={[styles.thumbnail, thumbnailSize]} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.title]} />
            <View style={[styles.line, styles.caption]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: DECK_ROW_GAP, paddingHorizontal: SCREEN_MARGIN, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 10 },
  thumbnail: {
    borderRadius: radii.thumbnail,
    backgroundColor: colors.raisedSurface,
  },
  lines: { flex: 1, gap: 10 },
  line: { borderRadius: radii.pill, backgroundColor: colors.raisedSurface },
  title: { width: '80%', height: 14 },
  caption: { width: '55%', height: 10 },
});
