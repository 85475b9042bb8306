import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';

export function PrivacyScreen(): ReactElement {
  return (
    <Screen>
      <TitleBar prefix="Your" emphasis="privacy" />
    </Screen>
  );
}
