import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { DAILY_LIMIT_MESSAGE, OFFLINE_MESSAGE } from '@/constants/messages';
import { countRemainingGenerations, isProLength } from '@/deck/quota';
import type { GenerationJob } from '@/store/generationJobs';

import { useAppContainer } from './useAppContainer';
import { useProGate } from './useProGate';

/** Returns a function that checks connection, tier and quota, then runs `job` on Generating. */
export function useStartGeneration(): (job: GenerationJob) => void {
  const navigation = useNavigation();
  const container = useAppContainer();
  const requirePro = useProGate();

  return useCallback(
    function startGeneration(job) {
      const { isPro } = container.entitlementStore.getState();
      const { generationsUsed } = container.usageStore.getState().counter;
      const { showToast } = container.toastStore.getState();
      const hasQuota = countRemainingGenerations(generationsUsed, isPro) > 0;

      if (!container.connectivityStore.getState().isOnline) {
        showToast(OFFLINE_MESSAGE);
      } else if (!isPro && isProLength(job.deck.length)) {
        requirePro('longDeck', () => startGeneration(job));
      } else if (!isPro && !hasQuota) {
        requirePro(job.isRegeneration ? 'regenerate' : 'generate', () => startGeneration(job));
      } else if (!hasQuota) {
        showToast(`${DAILY_LIMIT_MESSAGE}. You can generate again after midnight.`);
      } else {
        void container.generationStore.getState().startJob(job);
        navigation.navigate('Generating');
      }
    },
    [container, navigation, requirePro]
  );
}
