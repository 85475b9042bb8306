import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';

export function PaywallScreen(): ReactElement {
  return (
    <Screen>
      <TitleBar prefix="Deckbeam" emphasis="Pro" />
    </Screen>
  );
}
