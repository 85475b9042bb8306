import * as fc from 'fast-check';

import { DECK_STYLES, SLIDE_LAYOUTS } from '@/deck/types';
import { loadAppContainer } from '@/store/appContainer';
import { buildDeck, buildSlide } from '@/testing/builders';
import { failAllTransactions } from '@/testing/databaseFaults';
import { createTestServices } from '@/testing/testServices';

import { loadEditorStores } from './editorStores';

function summarizeDocument({ deck, slides }) {
  return {
    style: deck.style,
    slides: slides.map(({ layout, heading, photoUri }) => ({ layout, heading, photoUri })),
  };
}

/** The expected behaviour: a list of whole versions of the deck, and an index into it. */
class EditorModel {
  constructor(summary) {
    this.resetHistory(summary);
  }

  get summary() {
    return this.versions[this.versionIndex];
  }

  resetHistory(summary = this.summary) {
    this.versions = [summary];
    this.versionIndex = 0;
  }

  applyEdit(mutateSummary) {
    const summary = JSON.parse(JSON.stringify(this.summary));
    mutateSummary(summary);
    this.versionIndex += 1;
    this.versions.splice(this.versionIndex, Infinity, summary);
  }

  setSlideField(index, name, value) {
    if (this.summary.slides[index][name] === value) return;
    this.applyEdit(({ slides }) => (slides[index][name] = value));
  }
}

const HEADING = { field: 'heading', index: 0 };

/** Each operation is applied to the editor, whose slide `index` is selected, and to the model. */
const OPERATIONS = {
  typeHeading({ editor, model, index, text }) {
    editor.requestFocus(HEADING);
    editor.changeText(HEADING, 'Unfinished');
    editor.changeText(HEADING, ` ${text} `);
    editor.stopEditing();
    model.applyEdit(({ slides }) => (slides[index].heading = text));
  },
  setLayout({ editor, model, index, layout }) {
    editor.setLayout(layout);
    model.setSlideField(index, 'layout', layout);
  },
  async setPhoto({ editor, model, index }) {
    await editor.pickPhoto('gallery');
    await editor.confirmCrop({ zoom: 1, centerX: 0, centerY: 0 });
    model.setSlideField(index, 'photoUri', (await editor.listPhotoFiles()).at(-1));
  },
  setStyle({ editor, model, style }) {
    editor.setDeckField('style', style);
    if (model.summary.style !== style) model.applyEdit((summary) => (summary.style = style));
  },
  addSlide({ editor, model, index, layout }) {
    editor.addSlide(layout);
    const slide = { layout, heading: '', photoUri: null };
    model.applyEdit(({ slides }) => slides.splice(index + 1, 0, slide));
  },
  duplicateSlide({ editor, model, index }) {
    editor.duplicateSlide();
    model.applyEdit(({ slides }) => slides.splice(index, 0, slides[index]));
  },
  deleteSlide({ editor, model, index }) {
    editor.deleteSlide();
    if (model.summary.slides.length > 1) model.applyEdit(({ slides }) => slides.splice(index, 1));
  },
  reorderSlide({ editor, model, index, toIndex }) {
    editor.reorderSlide(index, toIndex);
    if (toIndex === index || toIndex >= model.summary.slides.length) return;
    model.applyEdit(({ slides }) => slides.splice(toIndex, 0, ...slides.splice(index, 1)));
  },
  regenerateDeck({ editor, model, text }) {
    const slides = ['title', 'closing'].map((layout) => ({
      layout,
      heading: text,
      photoUri: null,
    }));
    editor.replaceAllSlides(slides.map(buildSlide));
    model.applyEdit((summary) => (summary.slides = slides));
  },
  undoEdit({ editor, model }) {
    editor.undoEdit();
    model.versionIndex = Math.max(model.versionIndex - 1, 0);
  },
  redoEdit({ editor, model }) {
    editor.redoEdit();
    model.versionIndex = Math.min(model.versionIndex + 1, model.versions.length - 1);
  },
};

const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(OPERATIONS), 'undoEdit', 'undoEdit', 'restartApp'),
  saveMode: fc.constantFrom('skipped', 'pending', 'failed', 'completed'),
  slideSeed: fc.nat(20),
  toIndex: fc.nat(4),
  layout: fc.constantFrom(...SLIDE_LAYOUTS),
  style: fc.constantFrom(...DECK_STYLES),
  text: fc.constantFrom('', '007', 'null', `R&D <'27> "plan" \\`, 'מבוא ל-Python 3', '都市 👩‍👩‍👧'),
});

async function launchEditor(services, deckId) {
  const container = await loadAppContainer(services);
  const stores = await loadEditorStores(deckId, container);
  return Object.assign({}, ...Object.values(stores).map((store) => store.getState()), {
    getShownDocument: () => stores.documentStore.getState().document,
    loadStoredDocument: () => container.deckRepository.loadDocument(deckId),
    listPhotoFiles: services.photoFiles.listFileNames,
  });
}

async function saveWithFailure(editor, services) {
  // This read waits for the queued background writes, which would log the failure.
  await editor.loadStoredDocument();
  const restoreTransactions = await failAllTransactions(services);
  await editor.saveChanges();
  restoreTransactions();
}

async function saveAndCompare(editor) {
  await editor.saveChanges();

  const { deck, slides } = editor.getShownDocument();
  expect(await editor.loadStoredDocument()).toEqual({
    deck: { ...deck, updatedAt: expect.any(String) },
    slides,
  });
  expect(await editor.listPhotoFiles()).toEqual(
    expect.arrayContaining(slides.flatMap((slide) => slide.photoUri ?? []))
  );
}

async function runSteps(steps) {
  const document = {
    deck: buildDeck(),
    slides: [...'ABC'].map((heading) => buildSlide({ heading })),
  };
  const services = await createTestServices({ documents: [document] });
  const model = new EditorModel(summarizeDocument(document));
  let editor = await launchEditor(services, document.deck.id);

  for (const { name, saveMode, slideSeed, ...values } of steps) {
    if (name === 'restartApp') {
      await saveAndCompare(editor);
      editor = await launchEditor(services, document.deck.id);
      model.resetHistory();
    } else {
      const index = slideSeed % model.summary.slides.length;
      editor.selectSlide(index);
      await OPERATIONS[name]({ editor, model, index, ...values });
    }
    expect(summarizeDocument(editor.getShownDocument())).toEqual(model.summary);

    if (saveMode === 'pending') void editor.saveChanges();
    if (saveMode === 'failed') await saveWithFailure(editor, services);
    if (saveMode === 'completed') await saveAndCompare(editor);
  }
  await saveAndCompare(editor);
}

it('stores the deck on screen through random edits, undos, failed writes and restarts', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });

  await fc.assert(fc.asyncProperty(stepsArbitrary, runSteps), { seed: 2027, numRuns: 100 });
});
