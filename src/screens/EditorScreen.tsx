import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useState, type ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { FlatList, StyleSheet, View } from 'react-native';

import { SlideOption } from '@/components/slide/SlideOption';
import { SlidePreview } from '@/components/slide/SlidePreview';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import type { DeckDocument } from '@/deck/types';
import { useAppContainer } from '@/hooks/useAppContainer';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useStartExport } from '@/hooks/useStartExport';
import type { RootScreenProps } from '@/navigation/routes';
import { SCREEN_MARGIN } from '@/theme';

export function EditorScreen({ navigation, route }: RootScreenProps<'Editor'>): ReactElement {
  const { params } = route;
  const { deckId } = params;
  const { deckRepository } = useAppContainer();
  const { showBoundary } = useErrorBoundary();
  const contentWidth = useContentWidth();
  const startExport = useStartExport();
  const [deckDocument, setDeckDocument] = useState<DeckDocument | null>(null);
  const [selection, setSelection] = useState({ params, index: params.slideIndex ?? 0 });
  const slideIndex = selection.params === params ? selection.index : (params.slideIndex ?? 0);

  useEffect(() => {
    deckRepository.loadDocument(deckId).then(setDeckDocument, showBoundary);
  }, [deckRepository, deckId, showBoundary]);

  if (!deckDocument) return <Screen />;
  const { deck, slides } = deckDocument;
  return (
    <Screen>
      <View style={styles.content}>
        <View style={styles.header}>
          <IconButton icon={ArrowLeft} label="Back" onPress={navigation.goBack} />
          <AppText variant="subtitle" numberOfLines={1} style={styles.fill}>
            {deck.title}
          </AppText>
        </View>
        <SlidePreview
          variant="large"
          slide={slides[slideIndex]}
          slideNumber={slideIndex + 1}
          appearance={deck}
          width={contentWidth}
        />
        <AppText variant="caption" color="secondaryText">
          {`Slide ${slideIndex + 1} of ${slides.length}`}
        </AppText>
        <FlatList
          horizontal
          data={slides}
          contentContainerStyle={styles.strip}
          renderItem={({ item, index }) => (
            <SlideOption
              label={`Slide ${index + 1}`}
              slide={item}
              appearance={deck}
              width={100}
              isSelected={index === slideIndex}
              onPress={() => setSelection({ params, index })}
            />
          )}
        />
      </View>
      <ActionBar direction="row">
        <Button
          variant="secondary"
          label="Present"
          icon={Play}
          onPress={() => navigation.navigate('Presenter', { deckId, slideIndex })}
          style={styles.fill}
        />
        <Button
          label="Export"
          icon={Share}
          onPress={() => startExport(deckId, 'pptx')}
          style={styles.fill}
        />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: 12, paddingHorizontal: SCREEN_MARGIN },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  strip: { gap: 12, padding: 4 },
  fill: { flex: 1 },
});
