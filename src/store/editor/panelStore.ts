import { createStore, type StoreApi } from 'zustand';

/** A sheet, dialog or tool of the editor. At most one is open. */
export type Panel =
  | 'layout'
  | 'addSlide'
  | 'photo'
  | 'theme'
  | 'findings'
  | 'reorder'
  | 'rename'
  | 'regenerate'
  | 'deleteSlide';

export interface PanelState {
  panel: Panel | null;
  openPanel(panel: Panel): void;
  closePanel(): void;
  /** Closes the panel and runs `action`. A second tap, while a sheet slides away, is ignored. */
  submitPanel(action: () => void): void;
}

export type PanelStore = StoreApi<PanelState>;

export function createPanelStore(): PanelStore {
  return createStore<PanelState>((set, get) => ({
    panel: null,
    openPanel: (panel) => set({ panel }),
    closePanel: () => set({ panel: null }),

    submitPanel(action) {
      if (!get().panel) return;
      set({ panel: null });
      action();
    },
  }));
}
