import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { FIELD_PROMPTS } from '@/deck/fieldPrompts';
import { NOTES_TARGET } from '@/deck/slideText';
import { useDraftInput, type InputRegistry } from '@/hooks/editor/useDraftInput';
import { useDocumentStore } from '@/hooks/editor/useEditorStores';
import { detectDirection } from '@/scene/text/direction';
import { colors, MAX_FONT_SCALE, SCREEN_MARGIN, textVariants } from '@/theme';

import { getTargetLabel } from '../labels';
import { inputStyles } from './inputStyles';

interface Props {
  isActive: boolean;
  inputs: InputRegistry;
}

export function NotesEditor({ isActive, inputs }: Props): ReactElement {
  const inputProps = useDraftInput(NOTES_TARGET, inputs);
  const slideNumber = useDocumentStore((state) => state.slideIndex + 1);
  const language = useDocumentStore((state) => state.document.deck.language);
  const direction = detectDirection(inputProps.value ?? '', language);
  const label = getTargetLabel(NOTES_TARGET);

  return (
    <View
      collapsable={false}
      aria-hidden={!isActive}
      style={[styles.panel, !isActive && inputStyles.offScreen]}>
      <Card isHighlighted style={styles.card}>
        <SectionLabel label={`${label} · Slide ${slideNumber}`} />
        <TextInput
          {...inputProps}
          aria-label={label}
          placeholder={FIELD_PROMPTS.speakerNotes}
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.primary}
          cursorColor={colors.glow}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[
            inputStyles.input,
            styles.input,
            { writingDirection: direction, textAlign: direction === 'rtl' ? 'right' : 'left' },
          ]}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { width: '100%', height: '100%', paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
  card: { flex: 1, gap: 8, padding: 14 },
  input: { ...textVariants.input, position: 'relative', flex: 1, color: colors.text },
});
