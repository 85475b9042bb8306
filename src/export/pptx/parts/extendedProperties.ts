import type { Part } from '../package';
import { SCHEMA_URL } from '../xml';

export function buildExtendedPropertiesPart(slideCount: number): Part {
  return {
    type: 'extended-properties',
    path: 'docProps/app.xml',
    content:
      `<Properties xmlns="${SCHEMA_URL}/officeDocument/2006/extended-properties">` +
      '<Application>Deckbeam</Application><PresentationFormat>Widescreen</PresentationFormat>' +
      `<Slides>${slideCount}</Slides></Properties>`,
  };
}
