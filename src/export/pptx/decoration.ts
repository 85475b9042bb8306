import { PATH_SIZE, type Frame, type PathCommand, type SceneShape } from '@/scene/types';

import { buildFillXml, buildRectangleXml, buildSolidFillXml, buildTransformXml } from './drawing';
import type { Shape } from './shapeTree';
import { toEmu } from './xml';

export const NO_OUTLINE_XML = '<a:ln><a:noFill/></a:ln>';

const SHAPE_NAMES: Record<SceneShape['type'], string> = {
  rectangle: 'Rectangle',
  circle: 'Circle',
  ring: 'Ring',
  quoteMark: 'Quotation mark',
};
const PATH_ELEMENTS = { M: 'a:moveTo', L: 'a:lnTo', Q: 'a:quadBezTo', Z: 'a:close' };

export function buildDecorationShape(shape: SceneShape): Shape {
  return { name: SHAPE_NAMES[shape.type], propertiesXml: buildPropertiesXml(shape) };
}

function buildPropertiesXml(shape: SceneShape): string {
  const { frame, opacity } = shape;
  switch (shape.type) {
    case 'rectangle':
      return (
        buildRectangleXml(frame, shape.cornerRadius) +
        buildFillXml(shape.fill, frame, opacity) +
        NO_OUTLINE_XML
      );
    case 'circle':
      return buildEllipseXml(frame) + buildFillXml(shape.fill, frame, opacity) + NO_OUTLINE_XML;
    case 'ring':
      // DrawingML centers an outline on the geometry.
      return (
        `${buildEllipseXml(insetFrame(frame, shape.strokeWidth / 2))}<a:noFill/>` +
        `<a:ln w="${toEmu(shape.strokeWidth)}">${buildSolidFillXml(shape.color, opacity)}</a:ln>`
      );
    case 'quoteMark':
      return (
        buildPathXml(frame, shape.path) + buildSolidFillXml(shape.color, opacity) + NO_OUTLINE_XML
      );
  }
}

function insetFrame({ x, y, width, height }: Frame, inset: number): Frame {
  return { x: x + inset, y: y + inset, width: width - 2 * inset, height: height - 2 * inset };
}

function buildEllipseXml(frame: Frame): string {
  return `${buildTransformXml(frame)}<a:prstGeom prst="ellipse"><a:avLst/></a:prstGeom>`;
}

function buildPathXml(frame: Frame, path: PathCommand[]): string {
  return (
    `${buildTransformXml(frame)}<a:custGeom><a:avLst/><a:gdLst/><a:ahLst/><a:cxnLst/>` +
    `<a:rect l="0" t="0" r="r" b="b"/><a:pathLst><a:path w="${PATH_SIZE}" h="${PATH_SIZE}">` +
    `${path.map(buildPathCommandXml).join('')}</a:path></a:pathLst></a:custGeom>`
  );
}

function buildPathCommandXml({ type, coordinates }: PathCommand): string {
  let points = '';
  for (let index = 0; index < coordinates.length; index += 2) {
    points += `<a:pt x="${coordinates[index]}" y="${coordinates[index + 1]}"/>`;
  }
  return `<${PATH_ELEMENTS[type]}>${points}</${PATH_ELEMENTS[type]}>`;
}
