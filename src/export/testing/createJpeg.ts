import sharp from 'sharp';

/** Returns a JPEG of a centered circle, which shows any distortion. */
export function createJpeg(width: number, height: number): Promise<Buffer> {
  const svg =
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">` +
    '<rect width="100%" height="100%" fill="#7DB9DE"/>' +
    `<circle cx="50%" cy="50%" r="${Math.min(width, height) / 3}" fill="#1B813E"/></svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
