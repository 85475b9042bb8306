import { buildDeck, buildSlide } from '@/testing/builders';

import { applyRegeneration, insertSlide, moveSlide } from './slideOperations';

it('inserts no slide beyond 200', () => {
  const slides = Array.from({ length: 200 }, () => buildSlide());

  expect(insertSlide(slides, 1, buildSlide())).toBe(slides);
});

it('moves a slide in a deck of 200', () => {
  const slides = Array.from({ length: 200 }, () => buildSlide());

  expect(moveSlide(slides, 0, 199)).toEqual([...slides.slice(1), slides[0]]);
});

it.each([
  ['photoSplit', 'photoSplit', 'photo.jpg'],
  ['photoSplit', 'bullets', null],
  ['bullets', 'photoSplit', null],
])('regenerating %s as %s gives photoUri %j', (oldLayout, newLayout, expectedPhotoUri) => {
  const slides = [buildSlide({ layout: oldLayout, photoUri: 'photo.jpg' })];

  const result = applyRegeneration({ deck: buildDeck(), slides }, [
    buildSlide({ layout: newLayout }),
    buildSlide({ layout: 'photoSplit' }),
  ]);

  expect(result.slides.map((slide) => slide.photoUri)).toEqual([expectedPhotoUri, null]);
});
