import path from 'node:path';

import { unzipSync } from 'fflate';

import { buildOrdinarySlides } from '@/scene/testing/sampleSlides';

import { createJpeg } from '../testing/createJpeg';
import { exportPackage } from '../testing/exportPackage';

const PRESENTATION = 'ppt/presentation.xml';

let pptx;

beforeAll(async () => {
  const slides = buildOrdinarySlides('en').map((slide) => ({ ...slide, photoUri: 'photos/1.jpg' }));
  pptx = await exportPackage({ style: 'vibrant', slides, photo: await createJpeg(40, 30) });
});

describe('zip', () => {
  it('has no directory entries', () => {
    expect(pptx.entryNames.filter((name) => name.endsWith('/'))).toEqual([]);
  });

  it('has a content type override for exactly the XML parts', () => {
    const xmlParts = pptx.entryNames.filter((name) => /^(ppt|docProps)\/.*\.xml$/.test(name));

    const partNames = pptx.findAttributes('[Content_Types]', 'Override', 'PartName');

    expect(partNames.sort()).toEqual(xmlParts.map((name) => `/${name}`).sort());
  });

  it('declares photos as image/jpeg', () => {
    expect(pptx.findAttributes('[Content_Types]', 'Default', 'ContentType')).toContain(
      'image/jpeg'
    );
  });

  it('stores photos uncompressed', () => {
    const storedEntries = unzipSync(pptx.bytes, { filter: (entry) => entry.compression === 0 });

    expect(Object.keys(storedEntries)).toContain('ppt/media/image1.jpeg');
  });

  it('has the target of every relationship', () => {
    const targetPaths = pptx.entryNames
      .filter((name) => name.endsWith('.rels'))
      .flatMap((name) =>
        pptx
          .findAttributes(name, 'Relationship', 'Target')
          .map((target) => path.posix.join(name, '../..', target))
      );

    expect(new Set(targetPaths)).toEqual(
      new Set(pptx.entryNames.filter((name) => !/\.rels$|^\[/.test(name)))
    );
  });
});

describe('presentation', () => {
  it('lists the notes master directly after the slide master', () => {
    const [slideMasterList] = pptx.findElements(PRESENTATION, 'p:sldMasterIdLst');

    expect(slideMasterList.nextSibling.tagName).toBe('p:notesMasterIdLst');
  });

  it('has no slide size type', () => {
    expect(pptx.findAttributes(PRESENTATION, 'p:sldSz', 'type')).toEqual([null]);
  });

  it('numbers the slides from 256', () => {
    expect(pptx.findAttributes(PRESENTATION, 'p:sldId', 'id').map(Number)).toEqual([
      256, 257, 258, 259, 260, 261,
    ]);
  });

  it('numbers the master and the layouts in one sequence from 2147483648', () => {
    const ids = ['p:sldMasterId', 'p:sldLayoutId'].flatMap((tagName) =>
      pptx.findAttributes('ppt/', tagName, 'id')
    );

    expect(ids.map((id) => id - 2147483648)).toEqual([0, 1, 2, 3, 4, 5, 6]);
  });
});

describe('notes master', () => {
  it('has its own theme part', () => {
    const findTargets = (directory) => pptx.findAttributes(directory, 'Relationship', 'Target');

    expect(findTargets('ppt/notesMasters/')).toEqual(['../theme/theme2.xml']);
    expect(findTargets('ppt/slideMasters/')).toContain('../theme/theme1.xml');
  });

  it("has PowerPoint's six placeholders", () => {
    expect(pptx.findAttributes('ppt/notesMasters/', 'p:ph', 'type')).toEqual([
      'hdr',
      'dt',
      'sldImg',
      'body',
      'ftr',
      'sldNum',
    ]);
  });
});

describe('shapes', () => {
  it('have unique ids in each part', () => {
    const idLists = pptx.entryNames.map((name) => pptx.findAttributes(name, 'p:cNvPr', 'id'));

    expect(idLists).toEqual(idLists.map((ids) => [...new Set(ids)]));
  });

  it.each([
    ['a:off', 'x'],
    ['a:off', 'y'],
    ['a:ext', 'cx'],
    ['a:ext', 'cy'],
    ['a:lvl2pPr', 'marL'],
    ['a:spcPts', 'val'],
    ['a:lin', 'ang'],
  ])('have integers in %s %s', (tagName, attributeName) => {
    expect(pptx.findAttributes('ppt/', tagName, attributeName).join()).toMatch(/^[-\d,]+$/);
  });

  it('have a text body, also if they are decoration', () => {
    const lastChildNames = pptx
      .findElements('ppt/', 'p:sp')
      .map((shape) => shape.lastChild.tagName);

    expect(new Set(lastChildNames)).toEqual(new Set(['p:txBody']));
  });
});
