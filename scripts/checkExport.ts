/** Renders sample exports and fails if a word leaves its text box. See docs/export.md. */
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { createJpeg } from '@/export/testing/createJpeg';

import { buildCheckDecks, type CheckDeck } from './exportCheck/checkDecks';
import { findViolations } from './exportCheck/findViolations';
import { printHtmlFiles } from './exportCheck/printHtml';
import { readPdfPages } from './exportCheck/readPdf';
import { renderPptxFiles } from './exportCheck/renderPptx';

const OUTPUT_DIRECTORY = 'build/export-check';
const RENDERERS = { pptx: renderPptxFiles, html: printHtmlFiles };

async function checkFormat(format: keyof typeof RENDERERS, decks: CheckDeck[]): Promise<void> {
  const outputDirectory = path.resolve(OUTPUT_DIRECTORY, format);
  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(outputDirectory, { recursive: true });
  await RENDERERS[format](decks, await createJpeg(1500, 600), outputDirectory);

  let violationCount = 0;
  for (const deck of decks) {
    const pdfPath = path.join(OUTPUT_DIRECTORY, format, `${deck.name}.pdf`);
    for (const violation of findViolations(deck, await readPdfPages(pdfPath))) {
      console.error(`${pdfPath}: ${violation}`);
      violationCount += 1;
    }
  }
  const slideCount = decks.flatMap((deck) => deck.slides).length;
  console.log(
    `${OUTPUT_DIRECTORY}/${format}: ${violationCount} violations in ${slideCount} slides`
  );
  if (violationCount > 0) process.exitCode = 1;
}

async function checkExports(nameFilter = ''): Promise<void> {
  const decks = buildCheckDecks().filter(({ name }) => name.includes(nameFilter));
  if (decks.length === 0) throw new Error(`No deck name contains "${nameFilter}"`);
  await Promise.all([checkFormat('pptx', decks), checkFormat('html', decks)]);
}

void checkExports(process.argv[2]);
