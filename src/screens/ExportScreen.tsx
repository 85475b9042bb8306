import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';

export function ExportScreen(): ReactElement {
  return (
    <Screen>
      <TitleBar prefix="Export" emphasis="slides" />
    </Screen>
  );
}
