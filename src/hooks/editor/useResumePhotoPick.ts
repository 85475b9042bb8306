import type { NavigationContainerRef } from '@react-navigation/native';

import { runInBackground } from '@/store/backgroundTask';

import { useAppContainer } from '../useAppContainer';

/** Returns a function that reopens the editor on an image picked while the app was destroyed. */
export function useResumePhotoPick(
  navigationRef: NavigationContainerRef<ReactNavigation.RootParamList>
): () => void {
  const { photoPickRecovery, services } = useAppContainer();

  async function openRecoveredPick(): Promise<void> {
    const pick = await photoPickRecovery.recoverPick();
    if (pick) {
      navigationRef.navigate('Editor', { deckId: pick.deckId, slideIndex: pick.slideIndex });
    } else {
      // A recovered image is one of these files, so they cannot be deleted any earlier.
      await services.photos.deleteTemporaryFiles();
    }
  }

  return () => runInBackground('resume photo pick', openRecoveredPick());
}
