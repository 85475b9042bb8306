import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';

interface Props {
  onConfirm: () => void;
}

export function DeleteDecksRow({ onConfirm }: Props): ReactElement {
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function confirmDeletion(): void {
    setIsDialogVisible(false);
    onConfirm();
  }

  return (
    <>
      <ListRow
        isDestructive
        icon={Trash}
        label="Delete all decks"
        onPress={() => setIsDialogVisible(true)}
      />
      {isDialogVisible && (
        <Dialog
          icon={Trash}
          tone="danger"
          title="Delete all decks?"
          message="Every deck on this phone will be deleted for good. Your photo library and files you've already shared aren't affected."
          confirmLabel="Delete all"
          onConfirm={confirmDeletion}
          onCancel={() => setIsDialogVisible(false)}
        />
      )}
    </>
  );
}
