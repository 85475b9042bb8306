const EMU_PER_POINT = 12_700;

export const SCHEMA_URL = 'http://schemas.openxmlformats.org';
export const DRAWING_NAMESPACE = `xmlns:a="${SCHEMA_URL}/drawingml/2006/main"`;
export const PRESENTATION_NAMESPACES =
  `${DRAWING_NAMESPACE} xmlns:r="${SCHEMA_URL}/officeDocument/2006/relationships" ` +
  `xmlns:p="${SCHEMA_URL}/presentationml/2006/main"`;

export const INHERITED_COLOR_MAP_XML = '<p:clrMapOvr><a:masterClrMapping/></p:clrMapOvr>';

/** Converts points to English Metric Units. */
export function toEmu(points: number): number {
  return Math.round(points * EMU_PER_POINT);
}

/** Converts points to the unit of font sizes and spacing. */
export function toCentipoints(points: number): number {
  return Math.round(points * 100);
}

/** Converts a ratio to DrawingML's percentage, in which 100000 is 100%. */
export function toPercentage(ratio: number): number {
  return Math.round(ratio * 100_000);
}

/** Converts degrees to DrawingML's angle, in which 60000 is one degree. */
export function toAngle(degrees: number): number {
  return Math.round(degrees * 60_000);
}
