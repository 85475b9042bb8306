import type { Database } from '@/database/database';
import type { PhotoService } from '@/services/photos';

interface RecoveredPick {
  deckId: string;
  slideId: string;
  slideIndex: number;
  uri: string;
}

/**
 * Android can destroy the app while the picker is open, and deliver the image to the next launch.
 * This records which slide the image is for.
 */
export class PhotoPickRecovery {
  private recoveredPick: RecoveredPick | null = null;

  constructor(
    private readonly database: Database,
    private readonly photos: PhotoService
  ) {}

  savePendingSlideId(slideId: string | null): Promise<void> {
    return this.database.runTransaction({
      sql: 'UPDATE settings SET pendingPhotoSlideId = ?',
      parameters: [slideId],
    });
  }

  /** Returns the pick that the previous launch left unfinished, and retains it for `takePick`. */
  async recoverPick(): Promise<RecoveredPick | null> {
    const [slide] = await this.database.queryRows<Omit<RecoveredPick, 'uri'>>(
      `SELECT deckId, slides.id AS slideId, position AS slideIndex
       FROM settings JOIN slides ON slides.id = pendingPhotoSlideId`
    );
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
