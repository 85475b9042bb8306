import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StatusMessage } from '@/components/ui/StatusMessage';

/** Shown after a render error, or when the database cannot be opened. It deletes nothing. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen>
      <StatusMessage
        icon={TriangleAlert}
        tone="danger"
        title="Deckbeam hit a problem"
        message="Nothing was deleted: your decks are still on this phone. If it happens again, free up some storage or update the app."
      />
      <ActionBar>
        <Button label="Try again" icon={RefreshCw} onPress={resetErrorBoundary} />
      </ActionBar>
    </Screen>
  );
}
