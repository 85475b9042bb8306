import { detectDirection, forceDirection, splitByDirection } from './direction';

it.each([
  ['Python 3 for all ילדים', 'he', 'rtl'],
  ['Why trees?', 'he', 'ltr'],
  ['+30%', 'ar', 'ltr'],
  ['٣٠٪', 'ar', 'rtl'],
  ['מבוא ל-Python 3', 'en', 'rtl'],
  ['دورة Python', 'en', 'rtl'],
  ['Say שלום', 'en', 'ltr'],
  ['שלום means peace', 'en', 'ltr'],
])('detects %s in a deck in %s as %s', (text, deckLanguage, expectedDirection) => {
  expect(detectDirection(text, deckLanguage)).toBe(expectedDirection);
});

it.each([
  ['Trees', 'ltr', 'Trees'],
  ['30%', 'ltr', '30%'],
  ['עצים', 'rtl', 'עצים'],
  ['Python לילדים', 'rtl', '\u200FPython לילדים'],
  ['1.', 'rtl', '\u200F1.'],
  ['שלום means peace', 'ltr', '\u200Eשלום means peace'],
])('marks %s as %s only if its first letter differs', (text, direction, expectedText) => {
  expect(forceDirection(text, direction)).toBe(expectedText);
});

it.each([
  ['מבוא ל-Python 3', 'rtl', ['מבוא ל-', 'Python 3']],
  ['الماء (H2O) هنا', 'rtl', ['الماء (', 'H2O', ') هنا']],
  ['Say בוקר טוב.', 'ltr', ['Say ', 'בוקר טוב', '.']],
  ['', 'rtl', []],
])('splits %s around the runs that are not %s', (text, baseDirection, expectedTexts) => {
  expect(splitByDirection(text, baseDirection).map((run) => run.text)).toEqual(expectedTexts);
});
