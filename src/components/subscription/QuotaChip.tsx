import Zap from 'lucide-react-native/icons/zap';
import { memo, type ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { countRemainingGenerations } from '@/deck/quota';
import { useEntitlementStore, useUsageStore } from '@/hooks/useAppContainer';

export const QuotaChip = memo(function QuotaChip(): ReactElement {
  const isPro = useEntitlementStore((state) => state.isPro);
  const generationsUsed = useUsageStore((state) => state.counter.generationsUsed);
  const remainingCount = countRemainingGenerations(generationsUsed, isPro);

  return (
    <Chip
      icon={Zap}
      tone={remainingCount > 0 ? 'info' : 'warning'}
      label={`${remainingCount} ${isPro ? 'left' : 'free'} today`}
    />
  );
});
