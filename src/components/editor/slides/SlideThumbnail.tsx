import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SlidePreview } from '@/components/slide/SlidePreview';
import { AppText } from '@/components/ui/AppText';
import { SelectionRing } from '@/components/ui/SelectionRing';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { getVisibleClaim } from '@/deck/factCheck';
import { useDocumentStore } from '@/hooks/editor/useEditorStores';
import { playSelectionHaptic } from '@/services/haptics';
import { colors, MAX_COMPACT_FONT_SCALE, radii } from '@/theme';

import { FINDING_LABELS } from '../labels';

const THUMBNAIL_WIDTH = 96;
const DRAG_DELAY_MS = 250;
export const CELL_PADDING = 6;
export const CELL_WIDTH = THUMBNAIL_WIDTH + 2 * CELL_PADDING;

interface Props {
  index: number;
  onStartDrag: () => void;
}

export const SlideThumbnail = memo(function SlideThumbnail({
  index,
  onStartDrag,
}: Props): ReactElement {
  const slide = useDocumentStore((state) => state.document.slides[index]);
  // After a change of theme, the large slide is drawn first.
  const deck = useDeferredValue(useDocumentStore((state) => state.document.deck));
  const isSelected = useDocumentStore((state) => state.slideIndex === index);
  const selectSlide = useDocumentStore((state) => state.selectSlide);
  const claim = getVisibleClaim(slide);
  const name = `Slide ${index + 1}`;

  function handlePress(): void {
    playSelectionHaptic();
    selectSlide(index);
  }

  return (
    <SpringPressable
      role="radio"
      aria-label={claim ? `${name}, ${FINDING_LABELS[claim]}` : name}
      aria-checked={isSelected}
      accessibilityHint={slide.heading}
      delayLongPress={DRAG_DELAY_MS}
      onPress={handlePress}
      onLongPress={onStartDrag}
      style={styles.cell}>
      <View style={styles.preview}>
        <SlidePreview
          slide={slide}
          slideNumber={index + 1}
          appearance={deck}
          width={THUMBNAIL_WIDTH}
        />
        {isSelected && <SelectionRing cornerRadius={radii.thumbnail} />}
      </View>
      <View style={styles.caption}>
        {claim && <TriangleAlert size={13} color={colors.warning} />}
        <AppText
          variant={isSelected ? 'strongCaption' : 'caption'}
          color={isSelected ? 'text' : 'secondaryText'}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {index + 1}
        </AppText>
      </View>
    </SpringPressable>
  );
});

const styles = StyleSheet.create({
  cell: { width: CELL_WIDTH, gap: 6, padding: CELL_PADDING, paddingBottom: 4 },
  preview: { pointerEvents: 'none' },
  caption: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4 },
});
