import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { DocumentState } from '@/store/editor/documentStore';
import type { EditorStores } from '@/store/editor/editorStores';
import type { PanelState } from '@/store/editor/panelStore';
import type { PhotoState } from '@/store/editor/photoStore';
import type { SaveState } from '@/store/editor/saveStore';
import type { TextState } from '@/store/editor/textStore';

export const EditorStoresContext = createContext<EditorStores | null>(null);

export function useEditorStores(): EditorStores {
  const stores = use(EditorStoresContext);
  if (!stores) throw new Error('useEditorStores was called outside EditorStoresContext');
  return stores;
}

export function useDocumentStore<Value>(selector: (state: DocumentState) => Value): Value {
  return useStore(useEditorStores().documentStore, selector);
}

export function usePanelStore<Value>(selector: (state: PanelState) => Value): Value {
  return useStore(useEditorStores().panelStore, selector);
}

export function usePhotoStore<Value>(selector: (state: PhotoState) => Value): Value {
  return useStore(useEditorStores().photoStore, selector);
}

export function useSaveStore<Value>(selector: (state: SaveState) => Value): Value {
  return useStore(useEditorStores().saveStore, selector);
}

export function useTextStore<Value>(selector: (state: TextState) => Value): Value {
  return useStore(useEditorStores().textStore, selector);
}
