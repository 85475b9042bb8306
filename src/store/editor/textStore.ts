import { createStore, type StoreApi } from 'zustand';

import { MAX_POINT_COUNT } from '@/deck/limits';
import { editPoint } from '@/deck/pointEditing';
import {
  getFieldLimit,
  getTargetKey,
  listEditableFields,
  setFieldTexts,
  type SlideField,
  type TextTarget,
} from '@/deck/slideText';
import { normalizeLine, sanitizeText } from '@/deck/text';
import {
  createTextDraft,
  getAdjacentTarget,
  truncateDraftField,
  type TextDraft,
} from '@/deck/textDraft';

import { getCurrentSlide, type DocumentStore } from './documentStore';

const POINT_LIMIT_MESSAGE = `A slide holds up to ${MAX_POINT_COUNT} points`;
const OVERFLOW_MESSAGES = {
  newPoint: `${POINT_LIMIT_MESSAGE}.`,
  pastedLines: `${POINT_LIMIT_MESSAGE}, so the rest didn't fit.`,
};

function describeTruncation(field: SlideField): string {
  return `Shortened to ${getFieldLimit(field)} characters.`;
}

export interface TextState {
  /** The text that is being edited. Null outside inline editing. */
  target: TextTarget | null;
  draft: TextDraft;
  /** Until it is cleared, the input of `target` must take focus with its caret at this offset. */
  requestedCaretOffset: number | null;
  /** Starts editing, or moves to another input. The default `caretOffset` is the text's end. */
  requestFocus(target: TextTarget, caretOffset?: number): void;
  clearFocusRequest(): void;
  /** Records that the input of `target` has received focus. */
  handleFocus(target: TextTarget): void;
  moveFocus(step: -1 | 1): void;
  changeText(target: TextTarget, text: string): void;
  addPoint(): void;
  removePoint(index: number): void;
  stopEditing(): void;
}

export type TextStore = StoreApi<TextState>;

export function isFocused({ target }: TextState, { field, index }: TextTarget): boolean {
  return target?.field === field && target.index === index;
}

/** Holds the inline editing of the current slide. Each change is also applied to the document. */
export function createTextStore(
  documentStore: DocumentStore,
  showToast: (message: string) => void
): TextStore {
  const readDraft = (): TextDraft => createTextDraft(getCurrentSlide(documentStore.getState()));

  const store = createStore<TextState>((set, get) => {
    /** Returns the draft with which editing continues once the focused input is left. */
    function finishDraft(): TextDraft {
      const { target, draft } = get();
      if (!target) return readDraft();

      const truncatedDraft = truncateDraftField(draft, target.field);
      if (truncatedDraft !== draft) showToast(describeTruncation(target.field));
      return truncatedDraft;
    }

    /** A native event can arrive after its input was removed. */
    function hasInput({ field, index }: TextTarget): boolean {
      return get().target !== null && index < get().draft[field].length;
    }

    function commitTexts(target: TextTarget, texts: string[]): void {
      set({ draft: { ...get().draft, [target.field]: texts } });
      documentStore
        .getState()
        .updateSlide((slide) => setFieldTexts(slide, target.field, texts), getTargetKey(target));
    }

    function changePoint(index: number, text: string): void {
      const { points, caret, overflow } = editPoint(get().draft.points, index, text);
      const target: TextTarget = { field: 'points', index: caret?.pointIndex ?? index };
      commitTexts(target, points);
      if (caret) get().requestFocus(target, caret.offset);
      if (!overflow) return;

      // This toast replaces the one with which requestFocus reports a truncation.
      const isTruncated = get().draft.points !== points;
      showToast(
        OVERFLOW_MESSAGES[overflow] + (isTruncated ? ` ${describeTruncation('points')}` : '')
      );
    }

    function changeLine(target: TextTarget, text: string): void {
      if (!sanitizeText(text).includes('\n')) commitTexts(target, [text]);
      // Some keyboards insert a line break for Return instead of submitting.
      else if (text.replace('\n', '') === get().draft[target.field][0]) get().moveFocus(1);
      else commitTexts(target, [normalizeLine(text)]);
    }

    return {
      target: null,
      draft: readDraft(),
      requestedCaretOffset: null,

      requestFocus(target, caretOffset = Infinity) {
        const draft = finishDraft();
        const textLength = draft[target.field][target.index].length;
        set({ target, draft, requestedCaretOffset: Math.min(caretOffset, textLength) });
      },

      clearFocusRequest: () => set({ requestedCaretOffset: null }),

      handleFocus(target) {
        if (hasInput(target) && !isFocused(get(), target)) set({ target, draft: finishDraft() });
      },

      moveFocus(step) {
        const { target, draft, requestFocus } = get();
        const { layout } = getCurrentSlide(documentStore.getState());
        const adjacentTarget = target && getAdjacentTarget(draft, layout, target, step);
        if (adjacentTarget) requestFocus(adjacentTarget);
      },

      changeText(target, text) {
        if (!hasInput(target)) return;
        if (target.field === 'points') changePoint(target.index, text);
        else if (target.field === 'speakerNotes') commitTexts(target, [text]);
        else changeLine(target, text);
      },

      addPoint() {
        const draft = finishDraft();
        const points = draft.points.at(-1) === '' ? draft.points : [...draft.points, ''];
        if (points.length > MAX_POINT_COUNT) return;
        set({
          target: { field: 'points', index: points.length - 1 },
          draft: { ...draft, points },
          requestedCaretOffset: 0,
        });
      },

      removePoint(index) {
        const points = get().draft.points.filter((_, pointIndex) => pointIndex !== index);
        if (points.length === 0) return;
        const target: TextTarget = { field: 'points', index: Math.max(index - 1, 0) };
        commitTexts(target, points);
        get().requestFocus(target, index === 0 ? 0 : undefined);
      },

      stopEditing() {
        if (!get().target) return;
        set({ target: null, draft: finishDraft(), requestedCaretOffset: null });
        documentStore.getState().endTypingRun();
      },
    };
  });

  // Undo and redo replace the text under the inputs, or remove the input that has focus.
  documentStore.subscribe((state, previousState) => {
    const { target, requestFocus } = store.getState();
    const slide = getCurrentSlide(state);
    const previousSlide = getCurrentSlide(previousState);
    if (!target || state.typingKey !== null || slide === previousSlide) return;

    const draft = createTextDraft(slide);
    const { field, index } = target;
    const isEditable =
      slide.id === previousSlide.id && listEditableFields(slide.layout).includes(field);
    store.setState({ target: null, draft, requestedCaretOffset: null });
    if (isEditable) requestFocus({ field, index: Math.min(index, draft[field].length - 1) });
  });
  return store;
}
