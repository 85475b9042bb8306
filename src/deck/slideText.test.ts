import { buildSlideScene } from '@/scene/buildSlideScene';
import { buildDeck, buildSlide } from '@/testing/builders';

import { LAYOUT_FIELDS, setFieldTexts } from './slideText';
import { DECK_STYLES, SLIDE_LAYOUTS } from './types';

it.each([
  ['heading', ['  Two \t words '], 'Two words'],
  ['heading', ['   '], ''],
  ['subheading', [''], null],
  ['heading', ['A\u000BB\uFFFF\uD83D'], 'A B'],
  ['heading', ['می\u200Cخواهم 👩‍👩‍👧'], 'می\u200Cخواهم 👩‍👩‍👧'],
  ['statValue', ['1234567890👩‍👩‍👧'], '1234567890'],
  ['points', ['One', ' ', 'x'.repeat(121)], ['One', 'x'.repeat(120)]],
  ['points', [...'abcdef'], [...'abcde']],
  ['speakerNotes', ['First\r\n\r\nSecond\n'], 'First\n\nSecond'],
])('stores %s typed as %j', (field, typedTexts, expectedValue) => {
  const slide = buildSlide({ subheading: 'Shade' });

  expect(setFieldTexts(slide, field, typedTexts)[field]).toEqual(expectedValue);
});

it.each([
  ['statValue', '31%', ['quote']],
  ['statLabel', 'of streets', ['statistic', 'quote']],
  ['quoteText', 'Plant', ['statistic']],
  ['quoteAuthor', 'Ann', ['statistic']],
  ['heading', 'Shade', ['statistic', 'quote']],
  ['statValue', '30% ', ['statistic', 'quote']],
])('after %s is set to %j, the unchecked claims are %j', (field, text, expectedClaims) => {
  const slide = buildSlide({ statValue: '30%', uncheckedClaims: ['statistic', 'quote'] });

  expect(setFieldTexts(slide, field, [text]).uncheckedClaims).toEqual(expectedClaims);
});

describe.each(DECK_STYLES)('in the %s style', (style) => {
  it.each(SLIDE_LAYOUTS)('LAYOUT_FIELDS lists the text boxes of %s', (layout) => {
    const { textBoxes } = buildSlideScene(buildSlide({ layout }), buildDeck({ style }), 1);

    const fields = textBoxes
      .map((box) => box.field)
      .filter((field) => field !== 'deckTitle' && field !== 'slideNumber');
    expect(LAYOUT_FIELDS[layout]).toEqual(fields);
  });
});
