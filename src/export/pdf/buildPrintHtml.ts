import { buildSlideScene } from '@/scene/buildSlideScene';
import type { FontName } from '@/scene/fonts';

import { escapeMarkup } from '../escapeMarkup';
import type { ExportRequest } from '../types';
import { buildFontFaceCss, PAGE_CSS } from './css';
import { buildPageHtml } from './pageHtml';

interface PrintRequest extends ExportRequest {
  /** Returns the JPEG or PNG as base64, or null if the file is missing. */
  readPhoto: (photoUri: string) => Promise<string | null>;
  /** Returns the bundled TrueType file as base64. */
  readFont: (fontName: FontName) => Promise<string>;
}

/**
 * Returns a document that prints one slide a page at `SLIDE_WIDTH` by `SLIDE_HEIGHT` points.
 * Photos and fonts are inline, because the iOS print view cannot load local files.
 */
export async function buildPrintHtml({
  appearance,
  slides,
  readPhoto,
  readFont,
  onProgress,
}: PrintRequest): Promise<string> {
  const pages: string[] = [];
  const fontNames = new Set<FontName>();
  for (const [index, slide] of slides.entries()) {
    const scene = buildSlideScene(slide, appearance, index + 1);
    const textBoxes = scene.textBoxes.filter(({ paragraphs }) => paragraphs.length > 0);
    const photoBase64 = scene.photo?.uri ? await readPhoto(scene.photo.uri) : null;
    pages.push(buildPageHtml({ ...scene, textBoxes }, photoBase64));
    textBoxes.forEach(({ fontName }) => fontNames.add(fontName));
    await onProgress?.(index + 1);
  }
  const fontFaces = await Promise.all(
    [...fontNames].map(async (fontName) => buildFontFaceCss(fontName, await readFont(fontName)))
  );

  return (
    `<!DOCTYPE html><html lang="${appearance.language}"><head><meta charset="utf-8">` +
    `<title>${escapeMarkup(appearance.title)}</title>` +
    `<style>${PAGE_CSS}${fontFaces.join('')}</style></head><body>${pages.join('')}</body></html>`
  );
}
