import { useCallback, useEffect, useLayoutEffect, useRef, type RefCallback } from 'react';
import type { TextInput, TextInputKeyPressEvent, TextInputProps } from 'react-native';

import { getTargetKey, type TextTarget } from '@/deck/slideText';
import { isFocused } from '@/store/editor/textStore';

import { useEditorStores, useTextStore } from './useEditorStores';

/**
 * Android reports the Backspace that deletes the last composing character after the text change.
 * Within this interval of that change, Backspace does not also remove the point.
 */
const LATE_BACKSPACE_INTERVAL_MS = 40;

/** The mounted inputs, by `getTargetKey`. */
export type InputRegistry = Map<string, TextInput>;

/** Returns the props that connect a `TextInput` to the draft text of `target`. */
export function useDraftInput(
  target: TextTarget,
  inputs: InputRegistry
): TextInputProps & { ref: RefCallback<TextInput> } {
  const { field, index } = target;
  const key = getTargetKey(target);
  const { textStore, saveStore } = useEditorStores();
  const { changeText, clearFocusRequest, handleFocus, moveFocus, removePoint } =
    textStore.getState();
  const value = useTextStore((state) => state.draft[field][index]);
  const caretOffset = useTextStore((state) =>
    isFocused(state, target) ? state.requestedCaretOffset : null
  );
  const isEmptiedByTypingRef = useRef(false);
  const emptiedAtRef = useRef(0);

  useLayoutEffect(() => {
    if (isEmptiedByTypingRef.current) emptiedAtRef.current = Date.now();
    isEmptiedByTypingRef.current = false;
  }, [value]);

  useEffect(() => {
    if (caretOffset === null) return;
    inputs.get(key)?.focus();
    clearFocusRequest();
  }, [caretOffset, inputs, key, clearFocusRequest]);

  const registerInput = useCallback(
    (input: TextInput | null) => {
      if (input) inputs.set(key, input);
      else inputs.delete(key);
    },
    [inputs, key]
  );

  function handleChangeText(text: string): void {
    isEmptiedByTypingRef.current = text === '';
    changeText(target, text);
  }

  function removeEmptyPoint(event: TextInputKeyPressEvent): void {
    if (Date.now() - emptiedAtRef.current < LATE_BACKSPACE_INTERVAL_MS) return;

    // The key must not also delete a character of the point that receives focus.
    event.preventDefault();
    // Unmounting an input that still has focus would dismiss the keyboard.
    inputs.get(getTargetKey({ field, index: index - 1 }))?.focus();
    removePoint(index);
  }

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const isBackspace = event.nativeEvent.key === 'Backspace';
    if (isBackspace && field === 'points' && value === '') removeEmptyPoint(event);
  }

  const acceptsLineBreaks = field === 'points' || field === 'speakerNotes';
  return {
    ref: registerInput,
    value,
    // Android ignores focus() on an input that is not attached yet.
    autoFocus: caretOffset !== null,
    // The selection is controlled for one render only, so it never competes with the keyboard.
    selection: caretOffset === null ? undefined : { start: caretOffset, end: caretOffset },
    multiline: true,
    submitBehavior: acceptsLineBreaks ? 'newline' : 'submit',
    returnKeyType: acceptsLineBreaks ? 'default' : 'next',
    keyboardAppearance: 'dark',
    onChangeText: handleChangeText,
    onKeyPress: handleKeyPress,
    onSubmitEditing: () => moveFocus(1),
    onFocus: () => handleFocus(target),
    onBlur: saveStore.getState().saveChanges,
  };
}
