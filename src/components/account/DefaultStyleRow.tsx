import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Palette from 'lucide-react-native/icons/palette';
import { useState, type ReactElement } from 'react';

import { StylePicker } from '@/components/pickers/StylePicker';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { STYLE_LABELS } from '@/constants/labels';
import { createTopicSlide } from '@/deck/generatedDeck';
import type { DeckStyle } from '@/deck/types';
import { DEFAULT_ACCENT_HEX } from '@/theme';

const LABEL = 'Default style';
const SAMPLE_SLIDE = createTopicSlide('Your next presentation');

interface Props {
  deckStyle: DeckStyle;
  onSelect: (deckStyle: DeckStyle) => void;
}

export function DefaultStyleRow({ deckStyle, onSelect }: Props): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <ListRow
        icon={Palette}
        label={LABEL}
        value={STYLE_LABELS[deckStyle]}
        trailingIcon={ChevronRight}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet isVisible={isSheetVisible} title={LABEL} onClose={() => setIsSheetVisible(false)}>
        <StylePicker
          slide={SAMPLE_SLIDE}
          appearance={{
            title: '',
            language: 'en',
            style: deckStyle,
            accentHex: DEFAULT_ACCENT_HEX,
          }}
          columnCount={2}
          onSelect={onSelect}
        />
      </Sheet>
    </>
  );
}
