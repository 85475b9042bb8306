import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { formatCount } from '@/deck/deckLabels';
import { countFindings } from '@/deck/factCheck';
import { canAddPoint } from '@/deck/slideText';
import { useDocumentStore, usePanelStore, useTextStore } from '@/hooks/editor/useEditorStores';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { getCurrentSlide } from '@/store/editor/documentStore';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, SCREEN_MARGIN } from '@/theme';

export function SlideCaption(): ReactElement {
  const position = useDocumentStore(
    ({ slideIndex, document }) => `Slide ${slideIndex + 1} of ${document.slides.length}`
  );
  const findingCount = useDocumentStore((state) => countFindings(state.document.slides));
  const acceptsPoint = useDocumentStore((state) => canAddPoint(getCurrentSlide(state)));
  const addPoint = useTextStore((state) => state.addPoint);
  const openPanel = usePanelStore((state) => state.openPanel);
  useAnnouncement(position);

  return (
    <View style={styles.row}>
      <View style={styles.caption}>
        <AppText variant="strongCaption" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {position}
        </AppText>
        <AppText
          variant="caption"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          color="secondaryText">
          Tap any text to edit
        </AppText>
      </View>
      {findingCount > 0 && (
        <Chip
          tone="warning"
          label={`${formatCount(findingCount, 'thing')} to check`}
          onPress={() => openPanel('findings')}
        />
      )}
      {acceptsPoint && <Chip tone="info" label="+ point" onPress={addPoint} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 4,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
  },
  caption: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
