import { unzipSync } from 'fflate';
import sharp from 'sharp';

import { expect, SLIDES, test } from './support/editorDriver';
import { addExifOrientation6, createCircleJpeg, inspectImage } from './support/testImages';

test.beforeEach(({ editor }) => editor.selectSlide(SLIDES.photo));

test('acceptance 8: a gallery photo is cropped to 4:3 and survives a restart', async ({
  editor,
  page,
}) => {
  await editor.addPhoto(await createCircleJpeg(page, 2000, 2000));

  await editor.restartAndOpenDeck();
  await editor.selectSlide(SLIDES.photo);

  await expect(editor.getPhoto()).toBeVisible();
  expect(await inspectImage(editor.getPhoto())).toMatchObject({ width: 1600, height: 1200 });
});

test('a portrait JPEG with EXIF orientation 6 is upright', async ({ editor, page }) => {
  await editor.addPhoto(addExifOrientation6(await createCircleJpeg(page, 1200, 800)));

  expect(await inspectImage(editor.getPhoto())).toMatchObject({
    width: 800,
    height: 600,
    topRightColor: 'red',
    bottomLeftColor: 'blue',
  });
});

for (const width of [3000, 6000]) {
  test(`a ${width} x 600 picture of a circle stays round`, async ({ editor, page }) => {
    await editor.addPhoto(await createCircleJpeg(page, width, 600));

    const { circleWidth, circleHeight } = await inspectImage(editor.getPhoto());

    expect(circleWidth / circleHeight).toBeCloseTo(1, 1);
  });
}

for (const [alpha, expectedName] of [
  [0, 'image1.png'],
  [1, 'image1.jpeg'],
]) {
  test(`a PNG with alpha ${alpha} retains it in the exported ${expectedName}`, async ({
    app,
    editor,
  }) => {
    const background = { r: 255, g: 0, b: 0, alpha };
    const buffer = await sharp({ create: { width: 400, height: 300, channels: 4, background } })
      .png()
      .toBuffer();
    await app.selectDevOption('Pro');
    await editor.addPhoto({ name: 'logo.png', mimeType: 'image/png', buffer });

    const { bytes } = await app.exportPptx();

    const entries = unzipSync(bytes);
    const { isOpaque } = await sharp(entries[`ppt/media/${expectedName}`]).stats();
    expect(isOpaque).toBe(alpha === 1);
  });
}

test('the crop follows zooming and dragging', async ({ app, editor, page }) => {
  await editor.pickFile(await createCircleJpeg(page, 3000, 600));

  await app.getButton('Zoom in').click();
  await editor.dragElement(page.getByRole('img', { name: 'Photo to crop' }), 160);
  await editor.dragElement(page.getByRole('img', { name: 'Photo to crop' }), 160);
  await app.getButton('Use photo').click();

  expect(await inspectImage(editor.getPhoto())).toMatchObject({
    width: 640,
    height: 480,
    topRightColor: 'red',
  });
});

test('an unreadable image is reported and changes nothing', async ({ app, editor, page }) => {
  await editor.pickFile({ name: 'a.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') });

  await expect(page.getByText("That photo couldn't be opened.")).toBeVisible();
  await expect(app.getButton('Undo')).toBeDisabled();
});
