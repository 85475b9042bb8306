import type { LanguageCode } from '@/deck/languages';
import { LAYOUT_LABELS } from '@/deck/layoutLabels';
import type { ScenePhoto, SlideScene } from '@/scene/types';

import { buildDecorationShape } from '../decoration';
import { buildBackgroundXml, buildRectangleXml } from '../drawing';
import type { Part } from '../package';
import { getLayoutReference, SLIDE_MASTER } from '../partReferences';
import { buildTemplatePlaceholder, PICTURE_PLACEHOLDER } from '../placeholders';
import { buildShapeTreeXml, type Shape } from '../shapeTree';
import { buildLevelPropertiesXml } from '../textProperties';
import { INHERITED_COLOR_MAP_XML, PRESENTATION_NAMESPACES } from '../xml';

/** `scene` is that of an empty slide. The layout carries its background and decoration. */
export function buildSlideLayoutPart(scene: SlideScene, deckLanguage: LanguageCode): Part {
  const { layout, photo } = scene;
  const shapes = [
    ...scene.shapes.map(buildDecorationShape),
    ...scene.textBoxes.map((textBox) =>
      buildTemplatePlaceholder(textBox, { layout, deckLanguage })
    ),
    ...(photo ? [buildPicturePlaceholder(photo)] : []),
  ];
  const typeAttribute = layout === 'title' ? 'type="title"' : 'userDrawn="1"';

  return {
    ...getLayoutReference(layout),
    relationships: [SLIDE_MASTER],
    content:
      `<p:sldLayout ${PRESENTATION_NAMESPACES} ${typeAttribute} preserve="1">` +
      `<p:cSld name="${LAYOUT_LABELS[layout]}">${buildBackgroundXml(scene.background)}` +
      `${buildShapeTreeXml(shapes)}</p:cSld>${INHERITED_COLOR_MAP_XML}</p:sldLayout>`,
  };
}

function buildPicturePlaceholder({ frame, cornerRadius, placeholder }: ScenePhoto): Shape {
  const levelProperties = buildLevelPropertiesXml(placeholder.label);
  return {
    name: 'Photo',
    placeholder: PICTURE_PLACEHOLDER,
    propertiesXml: buildRectangleXml(frame, cornerRadius),
    textBodyXml: `<a:bodyPr/><a:lstStyle>${levelProperties}</a:lstStyle><a:p/>`,
  };
}
