import { LinearGradient } from 'expo-linear-gradient';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DeckText } from '@/components/decks/DeckText';
import { AppText } from '@/components/ui/AppText';
import type { LanguageCode } from '@/deck/languages';
import { colors, gradients, MAX_CONTROL_FONT_SCALE, SCREEN_MARGIN } from '@/theme';

const FADE_HEIGHT = 28;

interface Props {
  notes: string | null;
  language: LanguageCode;
}

export function SpeakerNotes({ notes, language }: Props): ReactElement {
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
    <View style={styles.container}>
      <ScrollView
        persistentScrollbar
        indicatorStyle="white"
        contentContainerStyle={[styles.content, styles.notesContent]}>
        {paragraphs.map((paragraph, index) => (
          <DeckText
            key={index}
            variant="largeBody"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            text={paragraph}
            language={language}
          />
        ))}
      </ScrollView>
      <LinearGradient colors={gradients.scrollEdge} style={styles.fade} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { gap: 10, paddingHorizontal: SCREEN_MARGIN },
  emptyContent: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  notesContent: { paddingBottom: FADE_HEIGHT },
  fade: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    height: FADE_HEIGHT,
    pointerEvents: 'none',
  },
});
