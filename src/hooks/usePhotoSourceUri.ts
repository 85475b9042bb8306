import type { SlideScene } from '@/scene/types';

import { useAppContainer } from './useAppContainer';

/** Returns the `photoSourceUri` with which `SlideView` draws the photo of `scene`. */
export function usePhotoSourceUri(scene: SlideScene | null): string | undefined {
  const { photoFiles } = useAppContainer().services;
  const photoUri = scene?.photo?.uri;
  return photoUri ? photoFiles.resolveUri(photoUri) : undefined;
}
