import { useMemo, type ReactElement } from 'react';

import { AccentPicker } from '@/components/pickers/AccentPicker';
import { StylePicker } from '@/components/pickers/StylePicker';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { fillEmptyFields } from '@/deck/fieldPrompts';
import { useDocumentStore } from '@/hooks/editor/useEditorStores';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { getCurrentSlide } from '@/store/editor/documentStore';

export function ThemePicker(): ReactElement {
  const slide = useDocumentStore(getCurrentSlide);
  const previewSlide = useMemo(() => fillEmptyFields(slide), [slide]);
  const deck = useDocumentStore((state) => state.document.deck);
  const setDeckField = useDocumentStore((state) => state.setDeckField);
  const columnCount = useIsShortScreen() ? 4 : 2;

  return (
    <>
      <StylePicker
        slide={previewSlide}
        appearance={deck}
        columnCount={columnCount}
        onSelect={(style) => setDeckField('style', style)}
      />
      <SectionLabel label="Accent" />
      <AccentPicker
        accentHex={deck.accentHex}
        onSelect={(accentHex) => setDeckField('accentHex', accentHex)}
      />
    </>
  );
}
