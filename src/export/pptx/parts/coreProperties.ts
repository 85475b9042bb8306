import { normalizeLine } from '@/deck/text';
import type { DeckAppearance } from '@/deck/types';

import { escapeMarkup } from '../../escapeMarkup';
import { LANGUAGE_TAGS } from '../languageTags';
import type { Part } from '../package';
import { SCHEMA_URL } from '../xml';

export function buildCorePropertiesPart(
  { title, language }: DeckAppearance,
  createdAt: Date
): Part {
  // Office writes its timestamps without fractional seconds.
  const timestamp = createdAt.toISOString().replace(/\.\d+Z$/, 'Z');
  return {
    type: 'core-properties',
    path: 'docProps/core.xml',
    content:
      `<cp:coreProperties xmlns:cp="${SCHEMA_URL}/package/2006/metadata/core-properties" ` +
      'xmlns:dc="http://purl.org/dc/elements/1.1/" xmlns:dcterms="http://purl.org/dc/terms/" ' +
      'xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance">' +
      `<dc:title>${escapeMarkup(normalizeLine(title))}</dc:title>` +
      `<dc:language>${LANGUAGE_TAGS[language]}</dc:language>` +
      `<dcterms:created xsi:type="dcterms:W3CDTF">${timestamp}</dcterms:created>` +
      `<dcterms:modified xsi:type="dcterms:W3CDTF">${timestamp}</dcterms:modified>` +
      '</cp:coreProperties>',
  };
}
