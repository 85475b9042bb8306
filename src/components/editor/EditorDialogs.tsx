import Camera from 'lucide-react-native/icons/camera';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { RenameDeckDialog } from '@/components/decks/RenameDeckDialog';
import { Dialog } from '@/components/ui/Dialog';
import { useEditorNavigation } from '@/hooks/editor/useEditorNavigation';
import { useDocumentStore, usePanelStore, usePhotoStore } from '@/hooks/editor/useEditorStores';
import { useAppContainer, useToastStore } from '@/hooks/useAppContainer';

export function EditorDialogs(): ReactElement | null {
  const { links } = useAppContainer().services;
  const showToast = useToastStore((state) => state.showToast);
  const { panel, closePanel, submitPanel } = usePanelStore((state) => state);
  const { step, cancelPhoto } = usePhotoStore((state) => state);
  const title = useDocumentStore((state) => state.document.deck.title);
  const setDeckField = useDocumentStore((state) => state.setDeckField);
  const deleteSlide = useDocumentStore((state) => state.deleteSlide);
  const { regenerateDeck } = useEditorNavigation();

  function openSettings(): void {
    cancelPhoto();
    links.openAppSettings().catch(() => showToast("Settings couldn't be opened.", 'danger'));
  }

  if (step.name === 'permissionDenied') {
    return (
      <Dialog
        icon={Camera}
        title="Allow camera access"
        message="Deckbeam needs the camera to take a photo for this slide. The photo stays on your phone."
        confirmLabel="Settings"
        cancelLabel="Not now"
        onConfirm={openSettings}
        onCancel={cancelPhoto}
      />
    );
  }

  switch (panel) {
    case 'rename':
      return (
        <RenameDeckDialog
          title={title}
          onRename={(newTitle) => submitPanel(() => setDeckField('title', newTitle))}
          onCancel={closePanel}
        />
      );
    case 'regenerate':
      return (
        <Dialog
          icon={RefreshCw}
          title="Replace all slides?"
          message="This writes new slides from your original topic and uses one of today's generations. You can undo it."
          confirmLabel="Replace"
          onConfirm={() => submitPanel(regenerateDeck)}
          onCancel={closePanel}
        />
      );
    case 'deleteSlide':
      return (
        <Dialog
          icon={Trash}
          tone="danger"
          title="Delete this slide?"
          message="You can undo this until you close the deck."
          confirmLabel="Delete slide"
          onConfirm={() => submitPanel(deleteSlide)}
          onCancel={closePanel}
        />
      );
    default:
      return null;
  }
}
