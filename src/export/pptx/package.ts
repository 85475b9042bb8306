import { strToU8, zipSync, type Zippable } from 'fflate';

import { SCHEMA_URL } from './xml';

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const OFFICE_TYPE = 'application/vnd.openxmlformats-officedocument';
const PACKAGE_TYPE = 'application/vnd.openxmlformats-package';

/** Content types by part type. A part type is the last segment of its relationship type. */
const CONTENT_TYPES = {
  officeDocument: `${OFFICE_TYPE}.presentationml.presentation.main+xml`,
  slideMaster: `${OFFICE_TYPE}.presentationml.slideMaster+xml`,
  slideLayout: `${OFFICE_TYPE}.presentationml.slideLayout+xml`,
  slide: `${OFFICE_TYPE}.presentationml.slide+xml`,
  notesMaster: `${OFFICE_TYPE}.presentationml.notesMaster+xml`,
  notesSlide: `${OFFICE_TYPE}.presentationml.notesSlide+xml`,
  presProps: `${OFFICE_TYPE}.presentationml.presProps+xml`,
  viewProps: `${OFFICE_TYPE}.presentationml.viewProps+xml`,
  tableStyles: `${OFFICE_TYPE}.presentationml.tableStyles+xml`,
  theme: `${OFFICE_TYPE}.theme+xml`,
  'extended-properties': `${OFFICE_TYPE}.extended-properties+xml`,
  'core-properties': `${PACKAGE_TYPE}.core-properties+xml`,
};

export interface PartReference {
  type: keyof typeof CONTENT_TYPES | 'image';
  /** The zip entry name. */
  path: string;
}

export interface Part extends PartReference {
  /** XML without its declaration, or binary data. */
  content: string | Uint8Array;
  relationships?: PartReference[];
}

export function getRelationshipId(relationships: PartReference[], target: PartReference): string {
  return `rId${relationships.indexOf(target) + 1}`;
}

/** Zips `parts` as an Open Packaging Conventions package. */
export function zipPackage(parts: Part[], rootRelationships: PartReference[]): Uint8Array {
  const entries: Zippable = {
    '[Content_Types].xml': encodeXml(buildContentTypesXml(parts)),
    '_rels/.rels': encodeXml(buildRelationshipsXml('', rootRelationships)),
  };
  for (const { path, content, relationships } of parts) {
    entries[path] = typeof content === 'string' ? encodeXml(content) : content;
    if (relationships) {
      const relationshipsPath = path.replace(/[^/]+$/, '_rels/$&.rels');
      entries[relationshipsPath] = encodeXml(buildRelationshipsXml(path, relationships));
    }
  }
  // Image data does not compress, and deflating the XML would double the time of an export.
  return zipSync(entries, { level: 0 });
}

function encodeXml(xml: string): Uint8Array {
  return strToU8(XML_DECLARATION + xml);
}

function buildContentTypesXml(parts: Part[]): string {
  const overrides = parts.flatMap(({ path, type }) =>
    type === 'image' ? [] : `<Override PartName="/${path}" ContentType="${CONTENT_TYPES[type]}"/>`
  );
  return (
    `<Types xmlns="${SCHEMA_URL}/package/2006/content-types">` +
    `<Default Extension="rels" ContentType="${PACKAGE_TYPE}.relationships+xml"/>` +
    '<Default Extension="xml" ContentType="application/xml"/>' +
    '<Default Extension="jpeg" ContentType="image/jpeg"/>' +
    '<Default Extension="png" ContentType="image/png"/>' +
    `${overrides.join('')}</Types>`
  );
}

function buildRelationshipsXml(sourcePath: string, relationships: PartReference[]): string {
  const elements = relationships.map((target) => {
    const typePrefix =
      target.type === 'core-properties'
        ? 'package/2006/relationships/metadata'
        : 'officeDocument/2006/relationships';
    return (
      `<Relationship Id="${getRelationshipId(relationships, target)}" ` +
      `Type="${SCHEMA_URL}/${typePrefix}/${target.type}" ` +
      `Target="${getRelativePath(sourcePath, target.path)}"/>`
    );
  });
  return (
    `<Relationships xmlns="${SCHEMA_URL}/package/2006/relationships">` +
    `${elements.join('')}</Relationships>`
  );
}

function getRelativePath(sourcePath: string, targetPath: string): string {
  const sourceDirectories = sourcePath.split('/').slice(0, -1);
  const targetSegments = targetPath.split('/');
  while (sourceDirectories[0] === targetSegments[0]) {
    sourceDirectories.shift();
    targetSegments.shift();
  }
  return '../'.repeat(sourceDirectories.length) + targetSegments.join('/');
}
