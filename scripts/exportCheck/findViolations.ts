import { buildSlideScene } from '@/scene/buildSlideScene';
import { SLIDE_HEIGHT, SLIDE_WIDTH, type SceneTextBox, type SlideScene } from '@/scene/types';

import type { CheckDeck } from './checkDecks';
import type { PdfPage, PdfWord } from './readPdf';

const TOLERANCE_POINTS = 1;
/** A word's reported box includes the font's empty ascent and descent, so only this part counts. */
const GLYPH_HEIGHT_EM = 0.7;

/** Compares the rendered `pages` with the scenes of `deck`, and describes each difference. */
export function findViolations(deck: CheckDeck, pages: PdfPage[]): string[] {
  if (pages.length !== deck.slides.length) {
    return [`expected ${deck.slides.length} pages, found ${pages.length}`];
  }
  return pages.flatMap((page, index) => {
    const scene = buildSlideScene(deck.slides[index], deck.appearance, index + 1);
    return findPageViolations(scene, page).map((message) => `page ${index + 1}: ${message}`);
  });
}

function findPageViolations({ textBoxes }: SlideScene, page: PdfPage): string[] {
  const violations: string[] = [];
  if (Math.round(page.width) !== SLIDE_WIDTH || Math.round(page.height) !== SLIDE_HEIGHT) {
    violations.push(`page size is ${page.width} x ${page.height} points`);
  }
  for (const word of page.words) {
    if (!textBoxes.some((textBox) => containsWord(textBox, word))) {
      violations.push(`"${word.text}" at ${JSON.stringify(word.frame)} is outside every text box`);
    }
  }
  for (const textBox of textBoxes) {
    const missingCharacters = findMissingCharacters(textBox, page.words);
    if (missingCharacters !== '') violations.push(`${textBox.field} lacks "${missingCharacters}"`);
  }
  return violations;
}

function containsWord({ frame, fontSize }: SceneTextBox, word: PdfWord): boolean {
  const centerY = word.frame.y + word.frame.height / 2;
  const halfGlyphHeight = (fontSize * GLYPH_HEIGHT_EM) / 2;
  const overflow = Math.max(
    frame.x - word.frame.x,
    word.frame.x + word.frame.width - (frame.x + frame.width),
    frame.y - (centerY - halfGlyphHeight),
    centerY + halfGlyphHeight - (frame.y + frame.height)
  );
  return overflow <= TOLERANCE_POINTS;
}

/** Detects text that was clipped, or that overflowed into another text box. */
function findMissingCharacters(textBox: SceneTextBox, words: PdfWord[]): string {
  const renderedText = words.filter((word) => containsWord(textBox, word)).map((word) => word.text);
  let missingCharacters = extractAlphanumerics(textBox.paragraphs);
  for (const character of extractAlphanumerics(renderedText)) {
    missingCharacters = missingCharacters.replace(character, '');
  }
  return missingCharacters;
}

// NFKD expands ligatures and Arabic presentation forms.
function extractAlphanumerics(texts: string[]): string {
  return texts
    .join('')
    .normalize('NFKD')
    .replace(/[^\p{L}\p{N}]/gu, '');
}
