import { useMemo } from 'react';

import { fillEmptyFields } from '@/deck/fieldPrompts';
import { buildSlideScene } from '@/scene/buildSlideScene';
import type { SlideScene } from '@/scene/types';
import { getCurrentSlide } from '@/store/editor/documentStore';

import { useDocumentStore } from './useEditorStores';

export interface EditorScenes {
  scene: SlideScene;
  /** The same text boxes, with a prompt in each empty one. */
  promptScene: SlideScene;
}

export function useCurrentScenes(): EditorScenes {
  const slide = useDocumentStore(getCurrentSlide);
  const deck = useDocumentStore((state) => state.document.deck);
  const slideNumber = useDocumentStore((state) => state.slideIndex + 1);

  return useMemo(() => {
    const scene = buildSlideScene(slide, deck, slideNumber);
    const promptSlide = fillEmptyFields(slide);
    return {
      scene,
      promptScene: promptSlide === slide ? scene : buildSlideScene(promptSlide, deck, slideNumber),
    };
  }, [slide, deck, slideNumber]);
}
