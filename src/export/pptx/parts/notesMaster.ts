import type { Direction, Frame, Size } from '@/scene/types';

import { buildRectangleXml } from '../drawing';
import type { Part } from '../package';
import { NOTES_MASTER, NOTES_THEME } from '../partReferences';
import { buildShapeTreeXml, type Shape } from '../shapeTree';
import { buildDefaultTextStyleXml } from '../textProperties';
import { PRESENTATION_NAMESPACES } from '../xml';
import { buildColorMapXml, MASTER_BACKGROUND_XML } from './theme';

export const NOTES_PAGE_SIZE: Size = { width: 540, height: 720 };
export const SLIDE_IMAGE_SHAPE: Shape = {
  name: 'Slide image',
  placeholder: 'type="sldImg" idx="2"',
};
export const NOTES_SHAPE: Shape = { name: 'Notes', placeholder: 'type="body" idx="3"' };

const NOTES_FONT_SIZE = 12;
const CORNER_SIZE: Size = { width: 234, height: 36 };
const PLACEHOLDER_FRAMES: [Shape, Frame][] = [
  [
    { name: 'Header', placeholder: 'type="hdr"' },
    { x: 0, y: 0, ...CORNER_SIZE },
  ],
  [
    { name: 'Date', placeholder: 'type="dt" idx="1"' },
    { x: 306, y: 0, ...CORNER_SIZE },
  ],
  [SLIDE_IMAGE_SHAPE, { x: 54, y: 90, width: 432, height: 243 }],
  [NOTES_SHAPE, { x: 54, y: 346, width: 432, height: 284 }],
  [
    { name: 'Footer', placeholder: 'type="ftr" idx="4"' },
    { x: 0, y: 684, ...CORNER_SIZE },
  ],
  [
    { name: 'Slide number', placeholder: 'type="sldNum" idx="5"' },
    { x: 306, y: 684, ...CORNER_SIZE },
  ],
];

export function buildNotesMasterPart(direction: Direction): Part {
  const shapes = PLACEHOLDER_FRAMES.map(([shape, frame]) => ({
    ...shape,
    propertiesXml: buildRectangleXml(frame),
  }));
  return {
    ...NOTES_MASTER,
    relationships: [NOTES_THEME],
    content:
      `<p:notesMaster ${PRESENTATION_NAMESPACES}>` +
      `<p:cSld>${MASTER_BACKGROUND_XML}${buildShapeTreeXml(shapes)}</p:cSld>` +
      buildColorMapXml('light') +
      `<p:notesStyle>${buildDefaultTextStyleXml(direction, NOTES_FONT_SIZE)}</p:notesStyle>` +
      '</p:notesMaster>',
  };
}
