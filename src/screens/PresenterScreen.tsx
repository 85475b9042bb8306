import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';

export function PresenterScreen(): ReactElement {
  return (
    <Screen>
      <TitleBar prefix="Present" emphasis="deck" />
    </Screen>
  );
}
