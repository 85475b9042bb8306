import type { NavigationContainerRef } from '@react-navigation/native';

import { runInBackground } from '@/store/backgroundTask';

import { useAppContainer } from '../useAppContainer';

/** Returns a function that reopens the editor on an image picked while the app was destroyed. */
export function useResumePhotoPick(
  navigationRef: NavigationContainerRef<ReactNavigation.RootParamList>
): () => void {
  const { photoPickRecovery } = useAppContainer();

  async function openRecoveredPick(): Promise<void> {
    const pick = await photoPickRecovery.recoverPick();
    if (!pick) return;
    navigationRef.navigate('Editor', { deckId: pick.deckId, slideIndex: pick.slideIndex });
  }

  return () => runInBackground('resume photo pick', openRecoveredPick());
}
