import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';

export function AccountScreen(): ReactElement {
  return (
    <Screen hasTabBar>
      <TitleBar prefix="Your" emphasis="account" />
    </Screen>
  );
}
