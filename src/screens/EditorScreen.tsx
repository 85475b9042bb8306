import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';

export function EditorScreen(): ReactElement {
  return (
    <Screen>
      <TitleBar prefix="Edit" emphasis="deck" />
    </Screen>
  );
}
