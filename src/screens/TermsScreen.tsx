import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';

export function TermsScreen(): ReactElement {
  return (
    <Screen>
      <TitleBar prefix="Our" emphasis="terms" />
    </Screen>
  );
}
