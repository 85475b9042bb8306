import { createStore, type StoreApi } from 'zustand';

export interface SheetState {
  visibleSheetCount: number;
  /** Counts one sheet as visible until the returned function is called. */
  registerSheet(): () => void;
}

export type SheetStore = StoreApi<SheetState>;

export function createSheetStore(): SheetStore {
  return createStore<SheetState>((set, get) => ({
    visibleSheetCount: 0,

    registerSheet() {
      set({ visibleSheetCount: get().visibleSheetCount + 1 });
      return () => set({ visibleSheetCount: get().visibleSheetCount - 1 });
    },
  }));
}
