import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { InputRegistry } from '@/hooks/editor/useDraftInput';
import { useTextStore } from '@/hooks/editor/useEditorStores';
import { useHardwareBack } from '@/hooks/useHardwareBack';

import { KeyboardBar } from './KeyboardBar';
import { NotesEditor } from './NotesEditor';
import { ZoomedSlide } from './ZoomedSlide';

/**
 * Every input of the slide stays mounted until editing ends. The keyboard closes when the focused
 * input unmounts, but stays open when focus passes directly to another input.
 */
export function InlineEditor(): ReactElement | null {
  const [inputs] = useState<InputRegistry>(() => new Map());
  const target = useTextStore((state) => state.target);
  const stopEditing = useTextStore((state) => state.stopEditing);
  useHardwareBack(true, stopEditing);

  if (!target) return null;
  const isEditingNotes = target.field === 'speakerNotes';
  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      collapsable={false}
      onAccessibilityEscape={stopEditing}
      style={StyleSheet.absoluteFill}>
      <View style={styles.fill}>
        <View
          collapsable={false}
          aria-hidden={isEditingNotes}
          style={[StyleSheet.absoluteFill, isEditingNotes && styles.hidden]}>
          <ZoomedSlide target={target} inputs={inputs} />
        </View>
        <NotesEditor isActive={isEditingNotes} inputs={inputs} />
      </View>
      <KeyboardBar target={target} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0 },
});
