import { createStore, type StoreApi } from 'zustand';

import { getCropRectangle, type Crop } from '@/deck/photoCrop';
import type { PhotoSource, UprightImage } from '@/services/photos';

import type { AppContainer } from '../appContainer';
import { runInBackground } from '../backgroundTask';
import { getCurrentSlide, type DocumentStore } from './documentStore';

const PICKER_ERROR_MESSAGES: Record<PhotoSource, string> = {
  gallery: "That photo couldn't be opened. Try another one.",
  camera: "The camera couldn't be opened. Try a photo from your gallery.",
};

type PhotoStep =
  | { name: 'idle' | 'picking' | 'decoding' | 'permissionDenied' }
  | { name: 'cropping' | 'saving'; slideId: string; image: UprightImage };

export interface PhotoState {
  step: PhotoStep;
  /** Picks an image for the current slide. Like the other actions, it never rejects. */
  pickPhoto(source: PhotoSource): Promise<void>;
  startCrop(slideId: string, uri: string): Promise<void>;
  confirmCrop(crop: Crop): Promise<void>;
  cancelPhoto(): void;
}

export type PhotoStore = StoreApi<PhotoState>;

/** Holds the steps from the picker to a cropped file on a slide. */
export function createPhotoStore(
  documentStore: DocumentStore,
  { services, photoPickRecovery, toastStore }: AppContainer
): PhotoStore {
  const { photos, photoFiles } = services;
  const { showToast } = toastStore.getState();

  return createStore<PhotoState>((set, get) => ({
    step: { name: 'idle' },

    async pickPhoto(source) {
      if (get().step.name !== 'idle') return;
      const slideId = getCurrentSlide(documentStore.getState()).id;
      set({ step: { name: 'picking' } });
      runInBackground('record photo pick', photoPickRecovery.savePendingSlideId(slideId));
      try {
        const result = await photos.pickImage(source);
        if (result.status === 'picked') await get().startCrop(slideId, result.uri);
        else set({ step: { name: result.status === 'denied' ? 'permissionDenied' : 'idle' } });
      } catch {
        set({ step: { name: 'idle' } });
        showToast(PICKER_ERROR_MESSAGES[source], 'danger');
      }
      runInBackground('clear photo pick', photoPickRecovery.savePendingSlideId(null));
    },

    async startCrop(slideId, uri) {
      const decodingStep: PhotoStep = { name: 'decoding' };
      set({ step: decodingStep });
      const image = await photos.decodeImage(uri).catch(() => null);
      const isCancelled = get().step !== decodingStep;
      if (isCancelled) return;

      set({ step: image ? { name: 'cropping', slideId, image } : { name: 'idle' } });
      if (!image) showToast(PICKER_ERROR_MESSAGES.gallery, 'danger');
    },

    async confirmCrop(crop) {
      const { step } = get();
      if (step.name !== 'cropping') return;
      const { slideId, image } = step;
      set({ step: { ...step, name: 'saving' } });
      try {
        const photo = await photos.cropImage(image.uri, getCropRectangle(crop, image));
        const fileName = `${services.createId()}.${photo.fileExtension}`;
        await photoFiles.importFile(photo.uri, fileName);
        documentStore.getState().setPhoto(slideId, fileName);
        set({ step: { name: 'idle' } });
      } catch {
        set({ step });
        showToast("The photo couldn't be saved. Free up some storage and try again.", 'danger');
      }
    },

    cancelPhoto() {
      if (get().step.name !== 'saving') set({ step: { name: 'idle' } });
    },
  }));
}

export function isCropVisible({ step }: PhotoState): boolean {
  return step.name === 'decoding' || step.name === 'cropping' || step.name === 'saving';
}
