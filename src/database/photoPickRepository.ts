import type { Database } from './database';

export interface SlideLocation {
  deckId: string;
  slideId: string;
  slideIndex: number;
}

/** Stores the slide for which the photo picker is open. */
export class PhotoPickRepository {
  constructor(private readonly database: Database) {}

  savePendingSlideId(slideId: string | null): Promise<void> {
    return this.database.runTransaction({
      sql: 'UPDATE settings SET pendingPhotoSlideId = ?',
      parameters: [slideId],
    });
  }

  async loadPendingSlide(): Promise<SlideLocation | null> {
    const [location] = await this.database.queryRows<SlideLocation>(
      `SELECT deckId, slides.id AS slideId, position AS slideIndex
       FROM settings JOIN slides ON slides.id = pendingPhotoSlideId`
    );
    return location ?? null;
  }
}
