import type { ScenePhoto, Size, SlideScene } from '@/scene/types';

import { NO_OUTLINE_XML } from '../decoration';
import { buildRectangleXml, buildSolidFillXml } from '../drawing';
import { getRelationshipId, type Part, type PartReference } from '../package';
import { getLayoutReference, getNumberedReference } from '../partReferences';
import { buildSlidePlaceholder, PICTURE_PLACEHOLDER } from '../placeholders';
import { buildShapeTreeXml, type Shape } from '../shapeTree';
import { getTemplateTextBox, type Template } from '../template';
import { INHERITED_COLOR_MAP_XML, PRESENTATION_NAMESPACES, toPercentage } from '../xml';
import type { ImagePart } from './image';

interface SlideInput {
  scene: SlideScene;
  slideNumber: number;
  image: ImagePart | null;
  notesSlide: PartReference | null;
}

export function buildSlidePart(
  { scene, slideNumber, image, notesSlide }: SlideInput,
  template: Template
): Part {
  const { layout, photo } = scene;
  const relationships = [getLayoutReference(layout), image, notesSlide].filter(
    (reference) => reference !== null
  );
  const shapes = scene.textBoxes
    // Outline view and screen readers identify a slide by its title, even an empty one.
    .filter(({ field, paragraphs }) => paragraphs.length > 0 || field === 'heading')
    .map((textBox) =>
      buildSlidePlaceholder(textBox, getTemplateTextBox(template, layout, textBox.field), {
        layout,
        deckLanguage: template.language,
      })
    );
  if (photo) {
    shapes.push(
      image
        ? buildPicture(photo, image.pixelSize, getRelationshipId(relationships, image))
        : buildAccentBlock(photo)
    );
  }

  return {
    ...getNumberedReference('slide', slideNumber),
    relationships,
    content:
      `<p:sld ${PRESENTATION_NAMESPACES}><p:cSld>${buildShapeTreeXml(shapes)}</p:cSld>` +
      `${INHERITED_COLOR_MAP_XML}</p:sld>`,
  };
}

function buildPicture(photo: ScenePhoto, pixelSize: Size, relationshipId: string): Shape {
  return {
    name: 'Photo',
    altText: photo.altText,
    placeholder: PICTURE_PLACEHOLDER,
    propertiesXml: buildRectangleXml(photo.frame, photo.cornerRadius),
    pictureFillXml:
      `<a:blip r:embed="${relationshipId}"/>${buildCenterCropXml(pixelSize, photo.frame)}` +
      '<a:stretch><a:fillRect/></a:stretch>',
  };
}

function buildCenterCropXml(imageSize: Size, frameSize: Size): string {
  const scale = Math.max(frameSize.width / imageSize.width, frameSize.height / imageSize.height);
  const horizontal = toPercentage((1 - frameSize.width / (imageSize.width * scale)) / 2);
  const vertical = toPercentage((1 - frameSize.height / (imageSize.height * scale)) / 2);
  return `<a:srcRect l="${horizontal}" t="${vertical}" r="${horizontal}" b="${vertical}"/>`;
}

/** An ordinary shape, because a slide show hides an empty picture placeholder. */
function buildAccentBlock({ frame, cornerRadius, blockColor }: ScenePhoto): Shape {
  return {
    name: 'Photo block',
    propertiesXml:
      buildRectangleXml(frame, cornerRadius) + buildSolidFillXml(blockColor) + NO_OUTLINE_XML,
  };
}
