import path from 'node:path';

import { chromium } from '@playwright/test';

import { buildPrintHtml } from '@/export/pdf/buildPrintHtml';

import { chromiumLaunchOptions } from '../chromium';
import { readFontBase64 } from '../fontFiles';
import type { CheckDeck } from './checkDecks';

/** Prints the print HTML of each deck to `<name>.pdf` with Chromium. */
export async function printHtmlFiles(
  decks: CheckDeck[],
  photo: Buffer,
  outputDirectory: string
): Promise<void> {
  const browser = await chromium.launch(chromiumLaunchOptions);
  try {
    const page = await browser.newPage();
    for (const deck of decks) {
      const readPhoto = async (): Promise<string> => photo.toString('base64');
      await page.setContent(await buildPrintHtml({ ...deck, readPhoto, readFont: readFontBase64 }));
      await page.pdf({
        path: path.join(outputDirectory, `${deck.name}.pdf`),
        preferCSSPageSize: true,
      });
    }
  } finally {
    await browser.close();
  }
}
