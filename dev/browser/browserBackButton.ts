import type { BackButtonService } from '@/services/backButton';

/** Maps the Escape key to Android's Back. */
export function createBrowserBackButton(): BackButtonService {
  const listeners = new Set<() => void>();

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key === 'Escape' && !event.isComposing) [...listeners].at(-1)?.();
  }
  // Text inputs stop key events from bubbling.
  document.addEventListener('keydown', handleKeyDown, { capture: true });

  return {
    addPressListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
