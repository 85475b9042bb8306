import type { ImageManipulatorContext, ImageRef } from 'expo-image-manipulator';

/** Native bitmaps take tens of megabytes, so they are released without waiting for the GC. */
export async function renderImage<Result>(
  context: ImageManipulatorContext,
  readImage: (image: ImageRef) => Promise<Result>
): Promise<Result> {
  try {
    const image = await context.renderAsync();
    return await readImage(image).finally(() => image.release());
  } finally {
    context.release();
  }
}
