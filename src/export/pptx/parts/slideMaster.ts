import { SLIDE_LAYOUTS } from '@/deck/types';
import { buildSceneText } from '@/scene/buildSceneText';
import { DECK_TITLE, SLIDE_NUMBER } from '@/scene/styles/footer';
import type { Frame, SceneTextBox } from '@/scene/types';

import { getRelationshipId, type Part } from '../package';
import { getLayoutReference, SLIDE_MASTER, SLIDE_THEME } from '../partReferences';
import { buildTemplatePlaceholder } from '../placeholders';
import { buildShapeTreeXml } from '../shapeTree';
import { getTemplateTextBox, type Template } from '../template';
import { buildDefaultTextStyleXml, buildLevelPropertiesXml } from '../textProperties';
import { buildThemeFontXml } from '../typefaces';
import { PRESENTATION_NAMESPACES } from '../xml';
import { buildColorMapXml, getColorScheme, MASTER_BACKGROUND_XML } from './theme';

/** The smallest valid id. The layouts take the following ones, since both share one id space. */
export const SLIDE_MASTER_ID = 2_147_483_648;

const TITLE_FRAME: Frame = { x: 64, y: 44, width: 832, height: 104 };
const BODY_FRAME: Frame = { x: 64, y: 164, width: 832, height: 316 };
const NESTED_LEVEL_FONT_SIZES = [20, 18, 16, 16];

export function buildSlideMasterPart(template: Template): Part {
  const color = template.palette.text;
  const title = {
    ...getTemplateTextBox(template, 'bullets', 'heading'),
    frame: TITLE_FRAME,
    color,
  };
  const points = getTemplateTextBox(template, 'bullets', 'points');
  // LibreOffice would add a transform of the master's bullet color to that of the layout.
  const bullet = points.bullet && { ...points.bullet, color };
  const body = { ...points, frame: BODY_FRAME, color, bullet };
  const textBoxes: SceneTextBox[] = [
    title,
    body,
    { field: 'deckTitle', ...buildSceneText([], DECK_TITLE, template) },
    { field: 'slideNumber', ...buildSceneText([], SLIDE_NUMBER, template) },
  ];
  const shapes = textBoxes.map((textBox) =>
    buildTemplatePlaceholder(textBox, { deckLanguage: template.language })
  );
  const layouts = SLIDE_LAYOUTS.map(getLayoutReference);
  const relationships = [...layouts, SLIDE_THEME];
  const layoutIds = layouts.map(
    (layout, index) =>
      `<p:sldLayoutId id="${SLIDE_MASTER_ID + 1 + index}" ` +
      `r:id="${getRelationshipId(relationships, layout)}"/>`
  );

  return {
    ...SLIDE_MASTER,
    relationships,
    content:
      `<p:sldMaster ${PRESENTATION_NAMESPACES}>` +
      `<p:cSld>${MASTER_BACKGROUND_XML}${buildShapeTreeXml(shapes)}</p:cSld>` +
      buildColorMapXml(getColorScheme(template.palette)) +
      `<p:sldLayoutIdLst>${layoutIds.join('')}</p:sldLayoutIdLst>` +
      // Gives a new slide the footer and the slide number of its layout.
      '<p:hf hdr="0" dt="0"/>' +
      `${buildTextStylesXml(title, body)}</p:sldMaster>`,
  };
}

function buildTextStylesXml(title: SceneTextBox, body: SceneTextBox): string {
  const bodyLevels = [body.fontSize, ...NESTED_LEVEL_FONT_SIZES].map((fontSize, index) => {
    const lineHeight = (body.lineHeight * fontSize) / body.fontSize;
    return buildLevelPropertiesXml(
      { ...body, fontSize, lineHeight },
      index + 1,
      buildThemeFontXml('mn')
    );
  });
  return (
    '<p:txStyles>' +
    `<p:titleStyle>${buildLevelPropertiesXml(title, 1, buildThemeFontXml('mj'))}</p:titleStyle>` +
    `<p:bodyStyle>${bodyLevels.join('')}</p:bodyStyle>` +
    `<p:otherStyle>${buildDefaultTextStyleXml(body.direction)}</p:otherStyle></p:txStyles>`
  );
}
