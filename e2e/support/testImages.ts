/** A JPEG APP1 segment whose only EXIF tag is Orientation 6: rotate 90° clockwise to display. */
const EXIF_ORIENTATION_6 = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex'
);

/** Returns a JPEG file of a black circle, with a red left half and a blue right half behind it. */
export async function createCircleJpeg(page, width, height) {
  const dataUrl = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const context = canvas.getContext('2d');
      context.fillStyle = 'red';
      context.fillRect(0, 0, size.width / 2, size.height);
      context.fillStyle = 'blue';
      context.fillRect(size.width / 2, 0, size.width / 2, size.height);
      context.fillStyle = 'black';
      context.arc(size.width / 2, size.height / 2, size.height / 4, 0, 2 * Math.PI);
      context.fill();
      return canvas.toDataURL('image/jpeg');
    },
    { width, height }
  );
  const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

export function addExifOrientation6(file) {
  const { buffer } = file;
  return {
    ...file,
    buffer: Buffer.concat([buffer.subarray(0, 2), EXIF_ORIENTATION_6, buffer.subarray(2)]),
  };
}

/** Returns the pixel size, corner colors and circle size of a crop of `createCircleJpeg`. */
export function inspectImage(imageLocator) {
  return imageLocator.evaluate(async (image) => {
    const bitmap = await createImageBitmap(await (await fetch(image.src)).blob());
    const { width, height } = bitmap;
    const context = new OffscreenCanvas(width, height).getContext('2d', {
      willReadFrequently: true,
    });
    context.drawImage(bitmap, 0, 0);
    const getColor = (x, y) => {
      const [red, , blue] = context.getImageData(x, y, 1, 1).data;
      if (red > 128) return 'red';
      return blue > 128 ? 'blue' : 'black';
    };
    const countBlack = (length, getColorAt) =>
      Array.from({ length }).filter((_, index) => getColorAt(index) === 'black').length;

    return {
      width,
      height,
      topRightColor: getColor(width - 1, 0),
      bottomLeftColor: getColor(0, height - 1),
      circleWidth: countBlack(width, (x) => getColor(x, height / 2)),
      circleHeight: countBlack(height, (y) => getColor(width / 2, y)),
    };
  });
}
