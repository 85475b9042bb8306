import { getScriptTraits } from './scripts';

it.each([
  ['Árboles', 'es', 'es'],
  ['درخت', 'fa', 'fa'],
  ['أشجار', 'en', 'ar'],
  ['Дерева', 'uk', 'uk'],
  ['都市', 'ja', 'ja'],
  ['涼しい街', 'en', 'ja'],
  ['গাছ।', 'en', 'bn'],
])('takes the language of %s in a deck in %s to be %s', (text, deckLanguage, expectedLanguage) => {
  expect(getScriptTraits(text, deckLanguage).language).toBe(expectedLanguage);
});
