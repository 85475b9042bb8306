import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { quoteText } from '@/deck/deckLabels';

interface Props {
  title: string;
  onDelete: () => void;
  onCancel: () => void;
}

export function DeleteDeckDialog({ title, onDelete, onCancel }: Props): ReactElement {
  return (
    <Dialog
      icon={Trash}
      tone="danger"
      title="Delete this deck?"
      message={`This removes ${quoteText(title)} with its slides and photos. It can't be undone.`}
      confirmLabel="Delete"
      onConfirm={onDelete}
      onCancel={onCancel}
    />
  );
}
