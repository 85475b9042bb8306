import { buildSlideScene } from '@/scene/buildSlideScene';

import type { ExportRequest } from '../types';
import { zipPackage, type Part } from './package';
import { NOTES_THEME, SLIDE_THEME } from './partReferences';
import { buildCorePropertiesPart } from './parts/coreProperties';
import { buildExtendedPropertiesPart } from './parts/extendedProperties';
import { buildImagePart, type ImagePart } from './parts/image';
import { buildNotesMasterPart } from './parts/notesMaster';
import { buildNotesSlidePart } from './parts/notesSlide';
import { buildPresentationPart } from './parts/presentation';
import { SETTINGS_PARTS } from './parts/settings';
import { buildSlidePart } from './parts/slide';
import { buildSlideLayoutPart } from './parts/slideLayout';
import { buildSlideMasterPart } from './parts/slideMaster';
import { buildThemePart } from './parts/theme';
import { buildTemplate, type Template } from './template';

interface PptxRequest extends ExportRequest {
  /** Returns the bytes of an upright JPEG or PNG, or null if the file is missing. */
  readPhoto: (photoUri: string) => Promise<Uint8Array | null>;
}

/** Returns the deck as the bytes of a .pptx file. */
export async function buildPptx(request: PptxRequest): Promise<Uint8Array> {
  const template = buildTemplate(request.appearance);
  const contentParts = await buildContentParts(request, template);
  const slideParts = contentParts.filter(({ type }) => type === 'slide');
  const rootParts = [
    buildPresentationPart(slideParts, template.direction),
    buildCorePropertiesPart(request.appearance, new Date()),
    buildExtendedPropertiesPart(slideParts.length),
  ];
  return zipPackage([...rootParts, ...buildTemplateParts(template), ...contentParts], rootParts);
}

function buildTemplateParts(template: Template): Part[] {
  return [
    buildThemePart(SLIDE_THEME, template),
    buildSlideMasterPart(template),
    ...template.layoutScenes.map((scene) => buildSlideLayoutPart(scene, template.language)),
    buildThemePart(NOTES_THEME, template),
    buildNotesMasterPart(template.direction),
    ...SETTINGS_PARTS,
  ];
}

/** Returns the slides in order, with their notes and images. */
async function buildContentParts(
  { appearance, slides, readPhoto, onProgress }: PptxRequest,
  template: Template
): Promise<Part[]> {
  const parts: (Part | null)[] = [];
  const imagesByUri = new Map<string, ImagePart | null>();

  async function loadImage(photoUri: string): Promise<ImagePart | null> {
    if (!imagesByUri.has(photoUri)) {
      const bytes = await readPhoto(photoUri);
      imagesByUri.set(photoUri, bytes && buildImagePart(bytes, imagesByUri.size + 1));
    }
    return imagesByUri.get(photoUri) ?? null;
  }

  for (const [index, slide] of slides.entries()) {
    const slideNumber = index + 1;
    const scene = buildSlideScene(slide, appearance, slideNumber);
    const image = scene.photo?.uri ? await loadImage(scene.photo.uri) : null;
    const notesSlide = buildNotesSlidePart(slide.speakerNotes, slideNumber, appearance.language);
    parts.push(buildSlidePart({ scene, slideNumber, image, notesSlide }, template), notesSlide);
    await onProgress?.(slideNumber);
  }
  return [...parts, ...imagesByUri.values()].filter((part) => part !== null);
}
