import { colord } from 'colord';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, Text, TextInput, View } from 'react-native';

import { getTextStyle, SLIDE_TEXT_PROPS } from '@/components/slide/slideStyles';
import { FIELD_PROMPTS } from '@/deck/fieldPrompts';
import type { TextTarget } from '@/deck/slideText';
import { useDraftInput, type InputRegistry } from '@/hooks/editor/useDraftInput';
import type { SceneText } from '@/scene/types';

import { getTargetLabel } from '../labels';
import { inputStyles } from './inputStyles';
import { PROMPT_OPACITY } from '../slides/SlideTextButtons';

/** An input clips its text, and glyphs extend beyond a tight line height by up to this distance. */
const GLYPH_OVERFLOW = 8;

interface Props {
  target: TextTarget;
  text: SceneText;
  scale: number;
  /** Beyond this height the input scrolls, which keeps its caret visible above the keyboard. */
  maxHeight?: number;
  inputs: InputRegistry;
}

/** An input in the slide's own font and colour that grows with its text. */
export function SlideInput({ target, text, scale, maxHeight, inputs }: Props): ReactElement {
  const inputProps = useDraftInput(target, inputs);
  const textStyle = getTextStyle(text, scale);
  const prompt = FIELD_PROMPTS[target.field];
  const faintColor = colord(text.color.hex).alpha(PROMPT_OPACITY).toRgbString();

  return (
    <View collapsable={false}>
      {/* This invisible copy sets the height in the same commit as the text and its font size. */}
      <Text aria-hidden {...SLIDE_TEXT_PROPS} style={[textStyle, styles.sizer, { maxHeight }]}>
        {inputProps.value || prompt}
      </Text>
      <TextInput
        {...SLIDE_TEXT_PROPS}
        {...inputProps}
        aria-label={getTargetLabel(target)}
        placeholder={prompt}
        placeholderTextColor={faintColor}
        // iOS also draws the caret in this color, and makes the selection translucent itself.
        selectionColor={Platform.OS === 'ios' ? text.color.hex : faintColor}
        cursorColor={text.color.hex}
        style={[textStyle, inputStyles.input, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sizer: { opacity: 0, overflow: 'hidden' },
  input: {
    ...StyleSheet.absoluteFill,
    top: -GLYPH_OVERFLOW,
    bottom: -GLYPH_OVERFLOW,
    paddingTop: GLYPH_OVERFLOW,
  },
});
