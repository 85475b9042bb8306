import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SlideOption } from '@/components/slide/SlideOption';
import { fillEmptyFields } from '@/deck/fieldPrompts';
import { LAYOUT_LABELS } from '@/deck/layoutLabels';
import { createSlideContent } from '@/deck/slideContent';
import { SLIDE_LAYOUTS, type Slide, type SlideLayout } from '@/deck/types';
import { useDocumentStore, usePanelStore } from '@/hooks/editor/useEditorStores';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { getCurrentSlide } from '@/store/editor/documentStore';

const GAP = 12;

interface Props {
  /** Drawn once in each layout. Without it, the options are empty templates. */
  slide?: Slide;
  slideNumber: number;
  onSelect: (layout: SlideLayout) => void;
}

function LayoutGrid({ slide, slideNumber, onSelect }: Props): ReactElement {
  const deck = useDocumentStore((state) => state.document.deck);
  const submitPanel = usePanelStore((state) => state.submitPanel);
  const columnCount = useIsShortScreen() ? 3 : 2;
  const optionWidth = Math.floor((useContentWidth() - GAP * (columnCount - 1)) / columnCount);

  return (
    <View role={slide && 'radiogroup'} style={styles.grid}>
      {SLIDE_LAYOUTS.map((layout) => (
        <SlideOption
          key={layout}
          label={LAYOUT_LABELS[layout]}
          slide={fillEmptyFields(createSlideContent({ ...slide, layout }))}
          slideNumber={slideNumber}
          appearance={deck}
          width={optionWidth}
          isSelected={slide && slide.layout === layout}
          onPress={() => submitPanel(() => onSelect(layout))}
        />
      ))}
    </View>
  );
}

export function LayoutPicker(): ReactElement {
  const slide = useDocumentStore(getCurrentSlide);
  const { slideIndex, setLayout } = useDocumentStore((state) => state);
  return <LayoutGrid slide={slide} slideNumber={slideIndex + 1} onSelect={setLayout} />;
}

export function TemplatePicker(): ReactElement {
  const { slideIndex, addSlide } = useDocumentStore((state) => state);
  return <LayoutGrid slideNumber={slideIndex + 2} onSelect={addSlide} />;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: GAP },
});
