import { temporal, type TemporalState } from 'zundo';
import { createStore, type StoreApi } from 'zustand';

import {
  applyRegeneration,
  createEmptySlide,
  insertSlide,
  moveSlide,
  removeSlide,
  replaceSlide,
} from '@/deck/slideOperations';
import type { Deck, DeckDocument, Slide, SlideLayout } from '@/deck/types';

interface Snapshot {
  document: DeckDocument;
  slideIndex: number;
  /** The value of `slideIndex` just after the edit that produced `document`. */
  editedSlideIndex: number;
}

export interface DocumentState extends Snapshot {
  /** Identifies the current run of typing. Null after any other edit. */
  typingKey: string | null;
  selectSlide(index: number): void;
  /** Edits the current slide. Consecutive edits with the same `typingKey` are one undo step. */
  updateSlide(update: (slide: Slide) => Slide, typingKey?: string): void;
  endTypingRun(): void;
  setLayout(layout: SlideLayout): void;
  setPhoto(slideId: string, photoUri: string | null): void;
  setDeckField<Name extends 'title' | 'style' | 'accentHex'>(name: Name, value: Deck[Name]): void;
  addSlide(layout: SlideLayout): void;
  duplicateSlide(): void;
  deleteSlide(): void;
  reorderSlide(fromIndex: number, toIndex: number): void;
  replaceAllSlides(generatedSlides: Slide[]): void;
  undoEdit(): void;
  redoEdit(): void;
}

export type DocumentStore = StoreApi<DocumentState> & {
  temporal: StoreApi<TemporalState<Snapshot>>;
};

export function getCurrentSlide({ document, slideIndex }: DocumentState): Slide {
  return document.slides[slideIndex];
}

/** Holds the open deck, the selected slide and the undo history. */
export function createDocumentStore(
  initialDocument: DeckDocument,
  createId: () => string
): DocumentStore {
  function commitDocument(document: DeckDocument, index: number, typingKey?: string): void {
    const slideIndex = Math.min(index, document.slides.length - 1);
    const history = store.temporal.getState();
    if (typingKey === store.getState().typingKey) history.pause();
    store.setState({
      document,
      slideIndex,
      editedSlideIndex: slideIndex,
      typingKey: typingKey ?? null,
    });
    history.resume();
  }

  function commitSlides(slides: Slide[], slideIndex: number, typingKey?: string): void {
    const { document } = store.getState();
    if (slides !== document.slides) commitDocument({ ...document, slides }, slideIndex, typingKey);
  }

  function insertAfterCurrent(slide: Slide): void {
    const { document, slideIndex } = store.getState();
    commitSlides(insertSlide(document.slides, slideIndex + 1, slide), slideIndex + 1);
  }

  const store: DocumentStore = createStore<DocumentState>()(
    temporal(
      (set, get) => ({
        document: initialDocument,
        slideIndex: 0,
        editedSlideIndex: 0,
        typingKey: null,

        selectSlide(slideIndex) {
          if (get().document.slides[slideIndex]) set({ slideIndex, typingKey: null });
        },

        updateSlide(update, typingKey) {
          const { document, slideIndex } = get();
          const slide = update(document.slides[slideIndex]);
          commitSlides(replaceSlide(document.slides, slideIndex, slide), slideIndex, typingKey);
        },

        endTypingRun: () => set({ typingKey: null }),

        setLayout: (layout) =>
          get().updateSlide((slide) => (slide.layout === layout ? slide : { ...slide, layout })),

        setPhoto(slideId, photoUri) {
          const { slides } = get().document;
          const index = slides.findIndex((slide) => slide.id === slideId);
          if (index === -1 || slides[index].photoUri === photoUri) return;
          commitSlides(replaceSlide(slides, index, { ...slides[index], photoUri }), index);
        },

        setDeckField(name, value) {
          const { document, slideIndex } = get();
          if (document.deck[name] === value) return;
          commitDocument({ ...document, deck: { ...document.deck, [name]: value } }, slideIndex);
        },

        addSlide: (layout) => insertAfterCurrent(createEmptySlide(layout, createId())),

        duplicateSlide: () => insertAfterCurrent({ ...getCurrentSlide(get()), id: createId() }),

        deleteSlide() {
          const { document, slideIndex } = get();
          commitSlides(removeSlide(document.slides, slideIndex), slideIndex);
        },

        reorderSlide: (fromIndex, toIndex) =>
          commitSlides(moveSlide(get().document.slides, fromIndex, toIndex), toIndex),

        replaceAllSlides: (generatedSlides) =>
          commitDocument(applyRegeneration(get().document, generatedSlides), 0),

        undoEdit() {
          get().endTypingRun();
          store.temporal.getState().undo();
        },

        redoEdit() {
          const { futureStates, redo } = store.temporal.getState();
          if (futureStates.length === 0) return;
          redo();
          get().selectSlide(get().editedSlideIndex);
        },
      }),
      {
        partialize: ({ document, slideIndex, editedSlideIndex }): Snapshot => ({
          document,
          slideIndex,
          editedSlideIndex,
        }),
        equality: (previous, current) => previous.document === current.document,
      }
    )
  );
  return store;
}
