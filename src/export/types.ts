import type { DeckAppearance } from '@/deck/types';
import type { SceneSlide } from '@/scene/types';

export interface ExportRequest {
  appearance: DeckAppearance;
  slides: SceneSlide[];
  /** Awaited after each slide, so that the caller can yield to the UI. */
  onProgress?: (completedSlideCount: number) => Promise<void> | void;
}
