import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { TextButton } from '@/components/ui/TextButton';
import { BILLING_MESSAGES } from '@/constants/billingMessages';
import { formatBillingPeriod, formatPlanName } from '@/deck/billingPeriod';
import { FREE_DAILY_LIMIT } from '@/deck/quota';
import type { ProductState } from '@/hooks/subscription/useProduct';
import { colors } from '@/theme';

interface Props {
  product: ProductState;
  onReload: () => void;
}

/** The store's price and period, with the renewal terms that both stores require beside them. */
export function PlanOffer({ product, onReload }: Props): ReactElement {
  if (product === 'unavailable') {
    return (
      <Banner icon={CloudOff} tone="warning" message={BILLING_MESSAGES.unavailable}>
        <TextButton label="Try again" onPress={onReload} />
      </Banner>
    );
  }

  if (product === 'loading') {
    return (
      <Card style={styles.card}>
        <View style={styles.row}>
          <AppText color="secondaryText">Loading the price…</AppText>
          <ActivityIndicator aria-hidden color={colors.icon} />
        </View>
      </Card>
    );
  }

  const period = formatBillingPeriod(product.billingPeriod);
  return (
    <View style={styles.offer}>
      <Card isHighlighted style={styles.card}>
        <View accessible style={styles.row}>
          <View style={styles.planName}>
            <AppText variant="strongBody">{formatPlanName(product.billingPeriod)}</AppText>
            <AppText variant="caption" color="secondaryText">
              Renews until you cancel
            </AppText>
          </View>
          <View style={styles.price}>
            <AppText variant="title">{product.price}</AppText>
            <AppText aria-label={`per ${period}`} variant="caption" color="secondaryText">
              / {period}
            </AppText>
          </View>
        </View>
      </Card>
      <AppText variant="caption" color="secondaryText" align="center">
        Billed to your store account. Cancel at least 24 hours before renewal. {FREE_DAILY_LIMIT}{' '}
        decks a day stay free.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { gap: 8 },
  card: { minHeight: 64, justifyContent: 'center', paddingHorizontal: 16, paddingVertical: 10 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  planName: { flexShrink: 1 },
  price: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', gap: 6 },
});
