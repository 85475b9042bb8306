import type { PhotoPickRepository, SlideLocation } from '@/database/photoPickRepository';
import type { PhotoService } from '@/services/photos';

interface RecoveredPick extends SlideLocation {
  uri: string;
}

/**
 * Android can destroy the app while the picker is open, and deliver the image to the next launch.
 * This records which slide the image is for.
 */
export class PhotoPickRecovery {
  private recoveredPick: RecoveredPick | null = null;

  constructor(
    private readonly repository: PhotoPickRepository,
    private readonly photos: PhotoService
  ) {}

  savePendingSlideId(slideId: string | null): Promise<void> {
    return this.repository.savePendingSlideId(slideId);
  }

  /** Returns the pick that the previous launch left unfinished, and retains it for `takePick`. */
  async recoverPick(): Promise<RecoveredPick | null> {
    const slide = await this.repository.loadPendingSlide();
    if (!slide) return null;

    const uri = await this.photos.getInterruptedPick();
    await this.savePendingSlideId(null);
    this.recoveredPick = uri ? { ...slide, uri } : null;
    return this.recoveredPick;
  }

  /** Returns the recovered pick once. */
  takePick(): RecoveredPick | null {
    const pick = this.recoveredPick;
    this.recoveredPick = null;
    return pick;
  }
}
