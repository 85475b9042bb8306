import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { BILLING_MESSAGES } from '@/constants/billingMessages';
import type { BillingOutcome } from '@/store/entitlementStore';

const NOTICE_STYLES = {
  pending: { icon: Hourglass, tone: 'info' },
  unconfirmed: { icon: Hourglass, tone: 'warning' },
  refused: { icon: CircleAlert, tone: 'danger' },
  nothingToRestore: { icon: Info, tone: 'info' },
  unavailable: { icon: CloudOff, tone: 'warning' },
} as const;

interface Props {
  outcome: BillingOutcome;
}

/** Explains why a purchase or a restore did not grant Pro. Cancelling needs no explanation. */
export function BillingNotice({ outcome }: Props): ReactElement | null {
  if (outcome === 'purchased' || outcome === 'restored' || outcome === 'cancelled') return null;
  return <Banner {...NOTICE_STYLES[outcome]} message={BILLING_MESSAGES[outcome]} />;
}
