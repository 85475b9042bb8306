import sharp from 'sharp';

import { buildImagePart } from './image';
import { createJpeg } from '../../testing/createJpeg';
import { exportPackage } from '../../testing/exportPackage';

const SLIDES = 'ppt/slides/';
const PHOTO_SLIDE = { layout: 'photoSplit', photoUri: 'photos/1.jpg', photoKeyword: '"Oak" & elm' };

it.each([
  [400, 300, [0, 0, 0, 0]],
  [3000, 600, [36667, 0, 36667, 0]],
  [300, 450, [0, 25000, 0, 25000]],
])(
  'crops a photo of %d x %d pixels instead of stretching it',
  async (width, height, expectedCrop) => {
    const pptx = await exportPackage({
      slides: [PHOTO_SLIDE],
      photo: await createJpeg(width, height),
    });

    const [crop] = pptx.findElements(SLIDES, 'a:srcRect');
    expect(['l', 't', 'r', 'b'].map((side) => Number(crop.getAttribute(side)))).toEqual(
      expectedCrop
    );
  }
);

it('uses the keyword as alt text', async () => {
  const pptx = await exportPackage({ slides: [PHOTO_SLIDE], photo: await createJpeg(40, 30) });

  expect(pptx.findAttributes(SLIDES, 'p:cNvPr', 'descr')).toContain('"Oak" & elm');
});

it('stores a photo once that two slides show', async () => {
  const pptx = await exportPackage({
    slides: [PHOTO_SLIDE, PHOTO_SLIDE],
    photo: await createJpeg(40, 30),
  });

  expect(pptx.findElements(SLIDES, 'p:pic')).toHaveLength(2);
  expect(pptx.entryNames.filter((name) => name.startsWith('ppt/media/'))).toHaveLength(1);
});

it.each([
  ['was never chosen', null, null],
  ['file is missing', 'photos/1.jpg', null],
  ['file is empty', 'photos/1.jpg', new Uint8Array()],
  ['file ends in its header', 'photos/1.jpg', new Uint8Array([0xff, 0xd8, 0xff, 0xc0, 0])],
])('writes a solid accent block if the photo %s', async (_, photoUri, photo) => {
  const pptx = await exportPackage({ slides: [{ ...PHOTO_SLIDE, photoUri }], photo });

  expect(pptx.findElements(SLIDES, 'p:pic')).toEqual([]);
  expect(pptx.findAttributes(SLIDES, 'a:schemeClr', 'val')).toEqual(['accent1']);
});

it('reads the size of a progressive JPEG with metadata', async () => {
  const bytes = await sharp(await createJpeg(40, 30))
    .withMetadata()
    .jpeg({ progressive: true })
    .toBuffer();

  expect(buildImagePart(bytes, 1).pixelSize).toEqual({ width: 40, height: 30 });
});
