import { escapeMarkup } from '../escapeMarkup';

/** A shape or picture. Each member that ends in `Xml` is the content of the named element. */
export interface Shape {
  name: string;
  altText?: string;
  /** The attributes of `p:ph`, if the shape is a placeholder. */
  placeholder?: string;
  /** `p:spPr`. A placeholder without it inherits its frame. */
  propertiesXml?: string;
  /** `p:txBody`. */
  textBodyXml?: string;
  /** `p:blipFill`, which makes the shape a picture. */
  pictureFillXml?: string;
}

/** The id after that of the tree's root group. */
const FIRST_SHAPE_ID = 2;
const EMPTY_TEXT_BODY_XML = '<a:bodyPr/><a:lstStyle/><a:p/>';

/** The order of `shapes` is both the drawing order and a screen reader's order. */
export function buildShapeTreeXml(shapes: Shape[]): string {
  return (
    '<p:spTree><p:nvGrpSpPr><p:cNvPr id="1" name=""/><p:cNvGrpSpPr/><p:nvPr/></p:nvGrpSpPr>' +
    '<p:grpSpPr/>' +
    shapes.map((shape, index) => buildShapeXml(shape, FIRST_SHAPE_ID + index)).join('') +
    '</p:spTree>'
  );
}

function buildShapeXml(shape: Shape, shapeId: number): string {
  const { name, altText, placeholder, pictureFillXml, textBodyXml = EMPTY_TEXT_BODY_XML } = shape;
  const description = altText ? ` descr="${escapeMarkup(altText)}"` : '';
  const identity = `<p:cNvPr id="${shapeId}" name="${name}"${description}/>`;
  const role = placeholder ? `<p:nvPr><p:ph ${placeholder}/></p:nvPr>` : '<p:nvPr/>';
  const properties = `<p:spPr>${shape.propertiesXml ?? ''}</p:spPr>`;

  if (pictureFillXml) {
    return (
      `<p:pic><p:nvPicPr>${identity}` +
      `<p:cNvPicPr><a:picLocks noGrp="1" noChangeAspect="1"/></p:cNvPicPr>${role}</p:nvPicPr>` +
      `<p:blipFill>${pictureFillXml}</p:blipFill>${properties}</p:pic>`
    );
  }
  const locks = placeholder ? '<a:spLocks noGrp="1"/>' : '';
  return (
    `<p:sp><p:nvSpPr>${identity}<p:cNvSpPr>${locks}</p:cNvSpPr>${role}</p:nvSpPr>` +
    `${properties}<p:txBody>${textBodyXml}</p:txBody></p:sp>`
  );
}
