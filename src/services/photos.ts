import { launchImageLibraryAsync } from 'expo-image-picker';

export interface PhotoService {
  /** Returns the URI of a temporary copy of the image, or null if the presenter cancels. */
  pickFromGallery(): Promise<string | null>;
}

export const devicePhotos: PhotoService = {
  async pickFromGallery() {
    const result = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    return result.canceled ? null : result.assets[0].uri;
  },
};
