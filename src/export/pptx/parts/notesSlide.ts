import type { LanguageCode } from '@/deck/languages';
import { sanitizeText } from '@/deck/text';
import { detectDirection } from '@/scene/text/direction';
import { getScriptTraits } from '@/scene/text/scripts';

import type { Part } from '../package';
import { getNumberedReference, NOTES_MASTER } from '../partReferences';
import { buildShapeTreeXml } from '../shapeTree';
import { buildStartAlignmentAttributes } from '../textProperties';
import { buildRunsXml } from '../textRuns';
import { INHERITED_COLOR_MAP_XML, PRESENTATION_NAMESPACES } from '../xml';
import { NOTES_SHAPE, SLIDE_IMAGE_SHAPE } from './notesMaster';

/** Returns null if `speakerNotes` is blank. */
export function buildNotesSlidePart(
  speakerNotes: string | null,
  slideNumber: number,
  deckLanguage: LanguageCode
): Part | null {
  const notes = sanitizeText(speakerNotes ?? '').trim();
  if (notes === '') return null;

  const paragraphs = notes.split('\n').map((line) => buildParagraphXml(line, deckLanguage));
  const textBodyXml = `<a:bodyPr/><a:lstStyle/>${paragraphs.join('')}`;
  const shapeTree = buildShapeTreeXml([SLIDE_IMAGE_SHAPE, { ...NOTES_SHAPE, textBodyXml }]);
  return {
    ...getNumberedReference('notesSlide', slideNumber),
    relationships: [NOTES_MASTER, getNumberedReference('slide', slideNumber)],
    content:
      `<p:notes ${PRESENTATION_NAMESPACES}><p:cSld>${shapeTree}</p:cSld>` +
      `${INHERITED_COLOR_MAP_XML}</p:notes>`,
  };
}

function buildParagraphXml(line: string, deckLanguage: LanguageCode): string {
  const direction = detectDirection(line, deckLanguage);
  const { language } = getScriptTraits(line, deckLanguage);
  const runs = buildRunsXml(line, { language, direction }, deckLanguage);
  return `<a:p><a:pPr${buildStartAlignmentAttributes(direction)}/>${runs}</a:p>`;
}
