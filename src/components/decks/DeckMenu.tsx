import type { LucideIcon } from 'lucide-react-native';
import Copy from 'lucide-react-native/icons/copy';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { DeckSummary } from '@/database/deckRepository';
import type { DeckAction, DeckActionHandler } from '@/hooks/decks/useMyDecks';
import { useEntitlementStore } from '@/hooks/useAppContainer';

interface MenuItem {
  action: DeckAction;
  label: string;
  icon: LucideIcon;
  requiresPro?: boolean;
}

const RENAME_ITEM: MenuItem = { action: 'rename', label: 'Rename', icon: Pencil };
const DELETE_ITEM: MenuItem = { action: 'delete', label: 'Delete', icon: Trash };

const READY_DECK_GROUPS: MenuItem[][] = [
  [RENAME_ITEM, { action: 'duplicate', label: 'Duplicate', icon: Copy }],
  [
    { action: 'pptx', label: 'Export as .pptx', icon: Share, requiresPro: true },
    { action: 'pdf', label: 'Share as PDF', icon: FileText, requiresPro: true },
  ],
  [DELETE_ITEM],
];

const FAILED_DECK_GROUPS: MenuItem[][] = [
  [{ action: 'retry', label: 'Retry', icon: RefreshCw }, RENAME_ITEM],
  [DELETE_ITEM],
];

interface Props {
  deck: DeckSummary;
  isVisible: boolean;
  onAction: DeckActionHandler;
  onClose: () => void;
}

export function DeckMenu({ deck, isVisible, onAction, onClose }: Props): ReactElement {
  const isPro = useEntitlementStore((state) => state.isPro);
  const groups = deck.status === 'ready' ? READY_DECK_GROUPS : FAILED_DECK_GROUPS;

  function selectAction(action: DeckAction): void {
    // The rows still receive the second tap of a double tap while the sheet animates out.
    if (isVisible) onAction(action, deck);
  }

  return (
    <Sheet isVisible={isVisible} title={deck.title} closeLabel="Close" onClose={onClose}>
      {groups.map((items) => (
        <ListGroup key={items[0].action}>
          {items.map(({ action, label, icon, requiresPro }) => (
            <ListRow
              key={action}
              icon={icon}
              label={label}
              isDestructive={action === 'delete'}
              onPress={() => selectAction(action)}>
              {requiresPro && !isPro && <Badge label="Pro" />}
            </ListRow>
          ))}
        </ListGroup>
      ))}
    </Sheet>
  );
}
