import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { GenerationProgress } from '@/api/generationStream';
import type { SlideContent } from '@/deck/types';
import type { RootScreenProps } from '@/navigation/routes';
import { playSuccessHaptic } from '@/services/haptics';
import { runInBackground } from '@/store/backgroundTask';
import type { GenerationJob } from '@/store/generationJobs';
import type { GenerationFailure } from '@/store/generationStore';

import { useAppContainer, useGenerationStore } from './useAppContainer';
import { useKeepAwake } from './useKeepAwake';
import { useStartGeneration } from './useStartGeneration';

const REVEAL_INTERVAL_MS = 50;

interface Generation {
  job: GenerationJob | null;
  failure: GenerationFailure | null;
  sections: GenerationProgress['sections'];
  visibleSlides: SlideContent[];
  canCancel: boolean;
  retryJob(): void;
}

/** Slides arrive in any order, often several at once. This reveals them singly, by position. */
function useVisibleSlides(slides: GenerationProgress['slides']): SlideContent[] {
  const [revealedCount, setRevealedCount] = useState(0);
  const contiguousCount = slides.includes(null) ? slides.indexOf(null) : slides.length;
  const hasHiddenSlide = revealedCount < contiguousCount;

  // A retry starts again with no slides.
  if (revealedCount > contiguousCount) setRevealedCount(contiguousCount);

  useEffect(() => {
    if (!hasHiddenSlide) return;
    const timeoutId = setTimeout(() => setRevealedCount(revealedCount + 1), REVEAL_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [hasHiddenSlide, revealedCount]);

  return slides.slice(0, revealedCount).filter((slide) => slide !== null);
}

export function useGeneration(): Generation {
  const navigation = useNavigation<RootScreenProps<'Generating'>['navigation']>();
  const { reminderStore } = useAppContainer();
  const { job, status, failure, progress, unsavedSlides, saveSlides, cancelJob } =
    useGenerationStore((state) => state);
  const startGeneration = useStartGeneration();
  const visibleSlides = useVisibleSlides(progress.slides);
  const isFinished = status === 'succeeded' && visibleSlides.length === progress.slides.length;

  // Locking the screen would suspend the app and drop the stream.
  useKeepAwake(status === 'generating');

  // Cancel and Android's Back both remove the screen.
  useEffect(() => navigation.addListener('beforeRemove', cancelJob), [navigation, cancelJob]);

  useEffect(() => {
    if (!isFinished || !job) return;
    playSuccessHaptic();
    if (job.isRegeneration) navigation.goBack();
    else navigation.replace('Editor', { deckId: job.deck.id });
    runInBackground('request reminder permission', reminderStore.getState().requestPermission());
  }, [isFinished, job, navigation, reminderStore]);

  function retryJob(): void {
    if (!job) return;
    if (unsavedSlides) void saveSlides(job, unsavedSlides);
    else startGeneration(job);
  }

  return {
    job,
    failure,
    sections: progress.sections,
    visibleSlides,
    canCancel: status === 'generating',
    retryJob,
  };
}
