import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { DeckText } from '@/components/decks/DeckText';
import { AppText } from '@/components/ui/AppText';
import type { LanguageCode } from '@/deck/languages';
import { colors, SCREEN_MARGIN } from '@/theme';

interface Props {
  notes: string | null;
  language: LanguageCode;
}

export function SpeakerNotes({ notes, language }: Props): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const paragraphs = (notes ?? '').split('\n').filter((paragraph) => paragraph.trim() !== '');

  if (paragraphs.length === 0) {
    return (
      <ScrollView contentContainerStyle={[styles.content, styles.emptyContent]}>
        <NotebookPen size={23} color={colors.secondaryText} />
        <AppText color="secondaryText" align="center">
          {'No notes for this slide.\nYou can add them in the editor.'}
        </AppText>
      </ScrollView>
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      persistentScrollbar
      indicatorStyle="white"
      onContentSizeChange={() => scrollViewRef.current?.flashScrollIndicators()}
      contentContainerStyle={styles.content}>
      {paragraphs.map((paragraph, index) => (
        <DeckText
          key={index}
          variant="largeBody"
          align="start"
          text={paragraph}
          language={language}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingHorizontal: SCREEN_MARGIN },
  emptyContent: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
