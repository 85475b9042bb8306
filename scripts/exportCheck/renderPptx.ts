import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { escapeMarkup } from '@/export/escapeMarkup';
import { buildPptx } from '@/export/pptx/buildPptx';

import { FONT_NAMES, getFontPath } from '../fontFiles';
import type { CheckDeck } from './checkDecks';
import { runCommand } from './runCommand';

/** Exports each deck as .pptx, and converts it to `<name>.pdf` with LibreOffice. */
export async function renderPptxFiles(
  decks: CheckDeck[],
  photo: Buffer,
  outputDirectory: string
): Promise<void> {
  const pptxPaths: string[] = [];
  for (const deck of decks) {
    const pptxPath = path.join(outputDirectory, `${deck.name}.pptx`);
    await writeFile(
      pptxPath,
      disableAutofit(await buildPptx({ ...deck, readPhoto: async () => photo }))
    );
    pptxPaths.push(pptxPath);
  }

  // With its own profile, the conversion does not interfere with a running LibreOffice.
  const profileUrl = pathToFileURL(path.join(outputDirectory, 'profile'));
  await runCommand(
    'soffice',
    [
      `-env:UserInstallation=${profileUrl}`,
      '--headless',
      '--convert-to',
      'pdf',
      '--outdir',
      outputDirectory,
      ...pptxPaths,
    ],
    { FONTCONFIG_FILE: await writeFontConfiguration(outputDirectory) }
  );
}

/** LibreOffice shrinks overflowing text on opening, which would hide what PowerPoint shows. */
function disableAutofit(pptxBytes: Uint8Array): Uint8Array {
  const entries = unzipSync(pptxBytes);
  for (const name of Object.keys(entries).filter((entryName) => entryName.endsWith('.xml'))) {
    entries[name] = strToU8(strFromU8(entries[name]).replaceAll('a:normAutofit', 'a:noAutofit'));
  }
  return zipSync(entries, { level: 0 });
}

/** Adds the bundled fonts, which Fontconfig substitutes for Arial, Georgia and Times New Roman. */
async function writeFontConfiguration(outputDirectory: string): Promise<string> {
  const configurationPath = path.join(outputDirectory, 'fonts.conf');
  const directories = FONT_NAMES.map(
    (fontName) => `<dir>${escapeMarkup(path.dirname(getFontPath(fontName)))}</dir>`
  );
  await writeFile(
    configurationPath,
    `<fontconfig><include>/etc/fonts/fonts.conf</include>${directories.join('')}</fontconfig>`
  );
  return configurationPath;
}
