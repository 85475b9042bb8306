import type { Part } from '../package';
import { DRAWING_NAMESPACE, PRESENTATION_NAMESPACES } from '../xml';

/** Office's built-in "Medium Style 2 - Accent 1". */
const DEFAULT_TABLE_STYLE_ID = '{5C22544A-7EE6-4342-B048-85BDC9FD1C3A}';

/** The settings parts that PowerPoint writes into every file, with default values. */
export const SETTINGS_PARTS: Part[] = [
  {
    type: 'presProps',
    path: 'ppt/presProps.xml',
    content: `<p:presentationPr ${PRESENTATION_NAMESPACES}/>`,
  },
  {
    type: 'viewProps',
    path: 'ppt/viewProps.xml',
    content: `<p:viewPr ${PRESENTATION_NAMESPACES}/>`,
  },
  {
    type: 'tableStyles',
    path: 'ppt/tableStyles.xml',
    content: `<a:tblStyleLst ${DRAWING_NAMESPACE} def="${DEFAULT_TABLE_STYLE_ID}"/>`,
  },
];
