import { buildSlide } from '@/testing/builders';

import { listFindings } from './factCheck';

it.each([
  [{ heading: 'Sales grew [00]%' }, '[00]%'],
  [{ points: ['Ask [customer name]', 'By [date]', 'Or [date]'] }, '[customer name], [date]'],
  [{ subheading: '売上は［00］％増' }, '［00］％'],
  [{ speakerNotes: 'Thank [host]' }, '[host]'],
])('finds the blanks in %j', (fields, excerpt) => {
  expect(listFindings(buildSlide(fields))).toEqual([{ type: 'blank', excerpt }]);
});

it.each(['Shown in [12]', 'Their [sic] plan', 'Plant […] trees', 'An empty list is []'])(
  'finds no blank in %j',
  (heading) => {
    expect(listFindings(buildSlide({ heading }))).toEqual([]);
  }
);

it.each([
  ['bigStat', '00%'],
  ['quote', 'Add a quote'],
])('lists an empty %s slide as a blank', (layout, excerpt) => {
  expect(listFindings(buildSlide({ layout }))).toEqual([{ type: 'blank', excerpt }]);
});

it('ignores fields that the layout hides', () => {
  const slide = buildSlide({
    layout: 'title',
    points: ['[00]%'],
    statValue: '30%',
    uncheckedClaims: ['statistic'],
  });

  expect(listFindings(slide)).toEqual([]);
});

it('lists a blank figure as a blank only', () => {
  const slide = buildSlide({
    layout: 'bigStat',
    statValue: '[00]%',
    uncheckedClaims: ['statistic'],
  });

  expect(listFindings(slide)).toEqual([{ type: 'blank', excerpt: '[00]%' }]);
});

it.each([
  [null, [{ type: 'missingPhoto', excerpt: 'Street' }]],
  ['photo.jpg', []],
])('checks a photo slide whose photoUri is %j', (photoUri, expectedFindings) => {
  const slide = buildSlide({ layout: 'photoSplit', photoKeyword: 'Street', photoUri });

  expect(listFindings(slide)).toEqual(expectedFindings);
});
