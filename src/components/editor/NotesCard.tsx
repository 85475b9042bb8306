import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { FIELD_PROMPTS } from '@/deck/fieldPrompts';
import { NOTES_TARGET } from '@/deck/slideText';
import { useDocumentStore, useTextStore } from '@/hooks/editor/useEditorStores';
import { detectDirection, forceDirection } from '@/scene/text/direction';
import { getCurrentSlide } from '@/store/editor/documentStore';

import { getEditButtonLabel, getTargetLabel } from './labels';

export function NotesCard(): ReactElement {
  const notes = useDocumentStore((state) => getCurrentSlide(state).speakerNotes ?? '');
  const language = useDocumentStore((state) => state.document.deck.language);
  const requestFocus = useTextStore((state) => state.requestFocus);
  const direction = detectDirection(notes, language);

  return (
    <SpringPressable
      aria-label={getEditButtonLabel(NOTES_TARGET, notes)}
      onPress={() => requestFocus(NOTES_TARGET)}
      style={styles.button}>
      <Card style={styles.card}>
        <SectionLabel label={getTargetLabel(NOTES_TARGET)} />
        <AppText
          color={notes ? 'text' : 'secondaryText'}
          align={direction === 'rtl' ? 'right' : 'left'}
          style={{ writingDirection: direction }}>
          {notes ? forceDirection(notes, direction) : FIELD_PROMPTS.speakerNotes}
        </AppText>
      </Card>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  card: { flexGrow: 1, gap: 6, paddingHorizontal: 14, paddingVertical: 10 },
});
