import { SLIDE_HEIGHT, SLIDE_WIDTH, type Direction } from '@/scene/types';

import { getRelationshipId, type Part, type PartReference } from '../package';
import { NOTES_MASTER, SLIDE_MASTER, SLIDE_THEME } from '../partReferences';
import { buildDefaultTextStyleXml } from '../textProperties';
import { PRESENTATION_NAMESPACES, toEmu } from '../xml';
import { NOTES_PAGE_SIZE } from './notesMaster';
import { SETTINGS_PARTS } from './settings';
import { SLIDE_MASTER_ID } from './slideMaster';

/** The smallest valid id. */
const FIRST_SLIDE_ID = 256;

export function buildPresentationPart(slides: PartReference[], direction: Direction): Part {
  const relationships = [SLIDE_MASTER, ...slides, NOTES_MASTER, SLIDE_THEME, ...SETTINGS_PARTS];
  const buildIdAttribute = (target: PartReference): string =>
    `r:id="${getRelationshipId(relationships, target)}"`;
  const slideIds = slides.map(
    (slide, index) => `<p:sldId id="${FIRST_SLIDE_ID + index}" ${buildIdAttribute(slide)}/>`
  );

  return {
    type: 'officeDocument',
    path: 'ppt/presentation.xml',
    relationships,
    content:
      `<p:presentation ${PRESENTATION_NAMESPACES} rtl="${Number(direction === 'rtl')}">` +
      '<p:sldMasterIdLst>' +
      `<p:sldMasterId id="${SLIDE_MASTER_ID}" ${buildIdAttribute(SLIDE_MASTER)}/>` +
      '</p:sldMasterIdLst><p:notesMasterIdLst>' +
      `<p:notesMasterId ${buildIdAttribute(NOTES_MASTER)}/></p:notesMasterIdLst>` +
      `<p:sldIdLst>${slideIds.join('')}</p:sldIdLst>` +
      `<p:sldSz cx="${toEmu(SLIDE_WIDTH)}" cy="${toEmu(SLIDE_HEIGHT)}"/>` +
      `<p:notesSz cx="${toEmu(NOTES_PAGE_SIZE.width)}" cy="${toEmu(NOTES_PAGE_SIZE.height)}"/>` +
      `<p:defaultTextStyle>${buildDefaultTextStyleXml(direction)}</p:defaultTextStyle>` +
      '</p:presentation>',
  };
}
