import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';

export function MyDecksScreen(): ReactElement {
  return (
    <Screen hasTabBar>
      <TitleBar prefix="My" emphasis="decks" />
    </Screen>
  );
}
