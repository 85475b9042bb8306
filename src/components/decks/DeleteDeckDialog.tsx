import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import type { Deck } from '@/deck/types';

import { DeckText } from './DeckText';

interface Props {
  deck: Deck;
  onDelete: () => void;
  onCancel: () => void;
}

export function DeleteDeckDialog({ deck, onDelete, onCancel }: Props): ReactElement {
  return (
    <Dialog
      icon={Trash}
      tone="danger"
      title="Delete this deck?"
      message="Its slides and photos will be removed from Deckbeam. This can't be undone."
      confirmLabel="Delete"
      onConfirm={onDelete}
      onCancel={onCancel}>
      <Card style={styles.deck}>
        <DeckText
          variant="strongBody"
          text={deck.title}
          language={deck.language}
          numberOfLines={3}
        />
      </Card>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  deck: { alignItems: 'center', paddingHorizontal: 16, paddingVertical: 12 },
});
