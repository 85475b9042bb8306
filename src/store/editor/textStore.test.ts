import { randomUUID } from 'node:crypto';

import { buildDeck, buildPoints, buildSlide } from '@/testing/builders';

import { createDocumentStore, getCurrentSlide } from './documentStore';
import { createTextStore } from './textStore';

const HEADING = { field: 'heading', index: 0 };
const FIRST_POINT = { field: 'points', index: 0 };
const SECOND_POINT = { field: 'points', index: 1 };

let documentStore;
let textStore;

beforeEach(() => {
  const slides = [buildSlide({ heading: 'Shade', points: ['One'] }), buildSlide()];
  documentStore = createDocumentStore({ deck: buildDeck(), slides }, randomUUID);
  textStore = createTextStore(documentStore, jest.fn());
});

function getSlide() {
  return getCurrentSlide(documentStore.getState());
}

function typeTexts(target, ...texts) {
  textStore.getState().requestFocus(target);
  for (const text of texts) textStore.getState().changeText(target, text);
}

it('undoes a run of typing in one step for each field', () => {
  typeTexts(HEADING, 'A', 'AB');
  typeTexts(FIRST_POINT, 'C', 'CD');

  documentStore.getState().undoEdit();

  expect(getSlide()).toMatchObject({ heading: 'AB', points: ['One'] });
});

it('starts a new undo step after editing has stopped', () => {
  typeTexts(HEADING, 'A');
  textStore.getState().stopEditing();
  typeTexts(HEADING, 'AB');

  documentStore.getState().undoEdit();

  expect(getSlide().heading).toBe('A');
});

it('records no undo step for an added point that stays empty', () => {
  textStore.getState().addPoint();

  textStore.getState().stopEditing();

  expect(documentStore.temporal.getState().pastStates).toEqual([]);
});

it('moves focus when Undo removes the focused point', () => {
  textStore.getState().addPoint();
  typeTexts(SECOND_POINT, 'Two');

  documentStore.getState().undoEdit();

  expect(textStore.getState()).toMatchObject({ target: FIRST_POINT, draft: { points: ['One'] } });
});

it('stops editing when Undo shows another slide', () => {
  documentStore.getState().setLayout('quote');
  documentStore.getState().selectSlide(1);
  textStore.getState().requestFocus(HEADING);

  documentStore.getState().undoEdit();

  expect(documentStore.getState().slideIndex).toBe(0);
  expect(textStore.getState().target).toBeNull();
});

it('joins lines pasted into a heading', () => {
  typeTexts(HEADING, 'Cooler\r\ncities');

  expect(textStore.getState().draft.heading).toEqual(['Cooler cities']);
});

it('applies an autocorrection that arrives after focus has moved', () => {
  typeTexts(HEADING, 'Teh');
  textStore.getState().moveFocus(1);

  textStore.getState().changeText(HEADING, 'The');

  expect(getSlide()).toMatchObject({ heading: 'The', subheading: null });
});

it('ignores events from a point that has been removed', () => {
  textStore.getState().addPoint();
  textStore.getState().removePoint(1);

  textStore.getState().handleFocus(SECOND_POINT);
  textStore.getState().changeText(SECOND_POINT, 'Late');

  expect(textStore.getState().target).toEqual(FIRST_POINT);
  expect(getSlide().points).toEqual(['One']);
});

it('adds no input for a sixth point', () => {
  typeTexts(FIRST_POINT, buildPoints(5).join('\n'));

  textStore.getState().addPoint();

  expect(textStore.getState().draft.points).toEqual(buildPoints(5));
});
