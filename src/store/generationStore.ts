import { createStore, type StoreApi } from 'zustand';

import { GenerationError, type GenerationErrorType } from '@/api/generationError';
import type { GenerationProgress } from '@/api/generationStream';
import { createGeneratedSlide } from '@/deck/generatedDeck';
import { formatLocalDate, getDailyLimit } from '@/deck/quota';
import type { Deck, Slide } from '@/deck/types';
import type { AppServices } from '@/services/appServices';

import { runInBackground } from './backgroundTask';
import type { ConnectivityStore } from './connectivityStore';
import type { EntitlementStore } from './entitlementStore';
import type { GenerationJob } from './generationJobs';
import type { SettingsStore } from './settingsStore';
import type { UsageStore } from './usageStore';

export type GenerationFailure = GenerationErrorType | 'offline' | 'storage';

export interface GenerationState {
  job: GenerationJob | null;
  status: 'idle' | 'generating' | 'saving' | 'succeeded' | 'failed';
  failure: GenerationFailure | null;
  progress: GenerationProgress;
  /** Generated slides whose write failed. `saveSlides` stores them without a new generation. */
  unsavedSlides: Slide[] | null;
  /** Ignored while another job is running. Never rejects: a failure is reported in the state. */
  startJob(job: GenerationJob): Promise<void>;
  saveSlides(job: GenerationJob, slides: Slide[]): Promise<void>;
  cancelJob(): void;
}

export type GenerationStore = StoreApi<GenerationState>;

interface Dependencies {
  services: AppServices;
  connectivityStore: ConnectivityStore;
  entitlementStore: EntitlementStore;
  settingsStore: SettingsStore;
  usageStore: UsageStore;
}

const EMPTY_PROGRESS: GenerationProgress = { sections: [], slides: [] };

/** Requests the slides of `deck`, and keeps the usage counter equal to the server's. */
async function requestSlides(
  { services, entitlementStore, settingsStore, usageStore }: Dependencies,
  { topic, language, style, length }: Deck,
  signal: AbortSignal,
  onProgress: (progress: GenerationProgress) => void
): Promise<Slide[]> {
  const { installId } = settingsStore.getState().settings;
  const { entitlement, isPro } = entitlementStore.getState();
  const { recordGeneration, recordLimitReached } = usageStore.getState();
  const localDate = formatLocalDate(new Date());

  try {
    const contents = await services.generation.generateSlides({
      body: { topic, language, style, length, installId },
      localDate,
      purchaseProof: isPro && entitlement ? entitlement.purchaseProof : null,
      signal,
      onProgress,
    });
    runInBackground('record generation', recordGeneration(localDate));
    return contents.map((content) => createGeneratedSlide(content, services.createId()));
  } catch (error) {
    if (error instanceof GenerationError && error.type === 'dailyLimit') {
      runInBackground('record daily limit', recordLimitReached(localDate, getDailyLimit(isPro)));
    }
    throw error;
  }
}

function classifyFailure(error: unknown, isOnline: boolean): GenerationFailure {
  if (!(error instanceof GenerationError)) return 'storage';
  return error.type === 'network' && !isOnline ? 'offline' : error.type;
}

export function createGenerationStore(dependencies: Dependencies): GenerationStore {
  const { connectivityStore } = dependencies;
  let activeController: AbortController | null = null;

  return createStore<GenerationState>((set, get) => {
    function failJob(job: GenerationJob, failure: GenerationFailure): void {
      if (job.onFailure) runInBackground('mark deck failed', job.onFailure());
      set({ status: 'failed', failure });
    }

    return {
      job: null,
      status: 'idle',
      failure: null,
      progress: EMPTY_PROGRESS,
      unsavedSlides: null,

      async startJob(job) {
        if (get().status === 'generating' || get().status === 'saving') return;
        set({
          job,
          status: 'generating',
          failure: null,
          progress: EMPTY_PROGRESS,
          unsavedSlides: null,
        });

        const controller = new AbortController();
        activeController = controller;
        const isCancelled = (): boolean => activeController !== controller;
        const unsubscribe = connectivityStore.subscribe(({ isOnline }) => {
          if (!isOnline) controller.abort();
        });

        try {
          await job.onStart?.();
          if (isCancelled()) return;
          const slides = await requestSlides(
            dependencies,
            job.deck,
            controller.signal,
            (progress) => {
              if (!isCancelled()) set({ progress });
            }
          );
          if (!isCancelled()) await get().saveSlides(job, slides);
        } catch (error) {
          const { isOnline } = connectivityStore.getState();
          if (!isCancelled()) failJob(job, classifyFailure(error, isOnline));
        } finally {
          unsubscribe();
        }
      },

      async saveSlides(job, slides) {
        set({ status: 'saving', failure: null, unsavedSlides: null });
        try {
          await job.onComplete(slides);
          set({ status: 'succeeded' });
        } catch {
          set({ unsavedSlides: slides });
          failJob(job, 'storage');
        }
      },

      cancelJob() {
        const { job, status } = get();
        if (status !== 'generating') return;

        activeController?.abort();
        activeController = null;
        set({ status: 'idle' });
        if (job?.onCancel) runInBackground('discard cancelled deck', job.onCancel());
      },
    };
  });
}
