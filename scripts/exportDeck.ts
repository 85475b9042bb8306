/** Runs the app's exporter on a deck in a JSON file. See docs/export.md. */
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';
import { z } from 'zod';

import { LANGUAGE_CODES } from '@/deck/languages';
import { MAX_SLIDE_COUNT, TEXT_LIMITS } from '@/deck/limits';
import { MAX_PHOTO_WIDTH } from '@/deck/photoCrop';
import { countCodePoints } from '@/deck/text';
import { DECK_STYLES } from '@/deck/types';
import { buildPptx } from '@/export/pptx/buildPptx';
import { accentHexSchema } from '@/validation/inputSchemas';
import { slideContentSchema } from '@/validation/slideSchemas';

const USAGE = 'Usage: npm run export:deck -- <deck.json> <output.pptx>';

/** Converts "EN" or "pt-BR" to a deck language. Any other tag is returned unchanged. */
function normalizeLanguageTag(tag: string): string {
  const subtags = `${tag.trim().replaceAll('_', '-').toLowerCase()}-`;
  return LANGUAGE_CODES.find((code) => subtags.startsWith(`${code.toLowerCase()}-`)) ?? tag;
}

// An unknown key is an error, because the text under a misspelled one would be lost.
const slideSchema = z.strictObject({
  ...slideContentSchema.shape,
  photoUri: z.string().nullish(),
  position: z.int().optional(),
  id: z.unknown().optional(),
  deckId: z.unknown().optional(),
  uncheckedClaims: z.unknown().optional(),
});

const deckSchema = z.object({
  title: z
    .string()
    .refine(
      (title) => countCodePoints(title) <= TEXT_LIMITS.deckTitle,
      `Expected at most ${TEXT_LIMITS.deckTitle} code points`
    ),
  language: z.string().overwrite(normalizeLanguageTag).pipe(z.enum(LANGUAGE_CODES)),
  style: z.string().trim().toLowerCase().pipe(z.enum(DECK_STYLES)),
  accentHex: accentHexSchema,
  slides: z
    .array(slideSchema)
    .min(1)
    .max(MAX_SLIDE_COUNT)
    // The slides of an event stream arrive in any order.
    .transform((slides) =>
      slides
        .map((slide, index) => ({ position: index, ...slide }))
        .sort((first, second) => first.position - second.position)
    ),
});

async function readDeck(deckPath: string): Promise<z.infer<typeof deckSchema>> {
  try {
    // TextDecoder drops the byte order mark that Windows editors write.
    return deckSchema.parse(
      JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(deckPath)))
    );
  } catch (error) {
    throw new Error(`Cannot read deck ${deckPath}:\n${describeError(error)}`);
  }
}

/** Returns an upright JPEG of limited size, without metadata. Transparent pixels become white. */
async function readPhoto(photoPath: string): Promise<Uint8Array> {
  try {
    return await sharp(photoPath)
      .autoOrient()
      .resize(MAX_PHOTO_WIDTH, MAX_PHOTO_WIDTH, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 90 })
      .toBuffer();
  } catch (error) {
    throw new Error(`Cannot read photo ${photoPath}:\n${describeError(error)}`);
  }
}

function describeError(error: unknown): string {
  if (error instanceof z.ZodError) return z.prettifyError(error);
  return error instanceof Error ? error.message : String(error);
}

async function exportDeck(args: string[]): Promise<void> {
  if (args.length !== 2 || path.extname(args[1]).toLowerCase() !== '.pptx') throw new Error(USAGE);

  // npm runs a script in the package root, and reports the caller's directory as INIT_CWD.
  const [deckPath, outputPath] = args.map((arg) => path.resolve(process.env.INIT_CWD ?? '.', arg));
  const { slides, ...appearance } = await readDeck(deckPath);
  const bytes = await buildPptx({
    appearance,
    slides,
    readPhoto: (photoUri) => readPhoto(path.resolve(path.dirname(deckPath), photoUri)),
  });
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, bytes);
  console.log(`Wrote ${outputPath}`);
}

exportDeck(process.argv.slice(2)).catch((error: unknown) => {
  console.error(describeError(error));
  process.exitCode = 1;
});
