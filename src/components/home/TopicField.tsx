import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { CharacterCounter } from '@/components/ui/CharacterCounter';
import { Chip } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldError';
import { TextField } from '@/components/ui/TextField';
import { TEXT_LIMITS } from '@/deck/limits';
import { normalizeLine } from '@/deck/text';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '@/theme';

const EXAMPLE_TOPICS = [
  'Pitch a coffee cart',
  'How volcanoes work',
  'Team update for this quarter',
  'Why sleep matters',
  'A workshop on giving feedback',
];

interface ExampleTopicsProps {
  onSelect: (topic: string) => void;
}

const ExampleTopics = memo(function ExampleTopics({ onSelect }: ExampleTopicsProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.examples}>
      {EXAMPLE_TOPICS.map((topic) => (
        <Chip key={topic} label={topic} onPress={() => onSelect(topic)} />
      ))}
    </ScrollView>
  );
});

interface Props {
  text: string;
  /** Why `text` is not a valid topic. */
  errorMessage: string | undefined;
  onChangeText: (text: string) => void;
}

export function TopicField({ text, errorMessage, onChangeText }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  // On a short screen, a third line would push the preview behind the keyboard.
  const maxLineCount = useIsShortScreen() ? 2 : 3;
  const isEmpty = text === '';

  // The examples and the error share one row, so the preview moves once: when the topic is valid.
  const hintHeight = errorMessage ? MIN_TOUCH_SIZE * Math.max(fontScale, 1) + 4 : 8;
  const hintStyle = useAnimatedStyle(() => ({ height: withTiming(hintHeight, { duration: 220 }) }));

  return (
    <View>
      <TextField
        label="Topic"
        placeholder="What is your talk about?"
        value={text}
        maxLineCount={maxLineCount}
        onChangeText={onChangeText}>
        {!isEmpty && <CharacterCounter text={normalizeLine(text)} maxLength={TEXT_LIMITS.topic} />}
      </TextField>
      <Animated.View style={[styles.hint, hintStyle]}>
        {isEmpty && <ExampleTopics onSelect={onChangeText} />}
        {!isEmpty && errorMessage !== undefined && (
          <View style={styles.error}>
            <FieldError message={errorMessage} />
          </View>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: 4, marginHorizontal: -SCREEN_MARGIN, paddingBottom: 4, overflow: 'hidden' },
  examples: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
  error: { flex: 1, justifyContent: 'center', paddingHorizontal: 2 * SCREEN_MARGIN },
});
