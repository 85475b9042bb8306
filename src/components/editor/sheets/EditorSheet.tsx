import type { ReactElement, ReactNode } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import {
  EditorStoresContext,
  useEditorStores,
  usePanelStore,
} from '@/hooks/editor/useEditorStores';
import type { Panel } from '@/store/editor/panelStore';

interface Props {
  panel: Panel;
  title: string;
  closeLabel?: string;
  /** Mounted only while the sheet is on screen, so a closed sheet costs nothing on an edit. */
  children: ReactNode;
}

export function EditorSheet({ panel, title, closeLabel, children }: Props): ReactElement {
  const stores = useEditorStores();
  const isVisible = usePanelStore((state) => state.panel === panel);
  const closePanel = usePanelStore((state) => state.closePanel);

  return (
    <Sheet isVisible={isVisible} title={title} closeLabel={closeLabel} onClose={closePanel}>
      {/* The sheet's portal is outside the editor's provider. */}
      <EditorStoresContext value={stores}>{children}</EditorStoresContext>
    </Sheet>
  );
}
