import Crown from 'lucide-react-native/icons/crown';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { LegalLinks } from '@/components/legal/LegalLinks';
import { BenefitList } from '@/components/subscription/BenefitList';
import { BillingNotice } from '@/components/subscription/BillingNotice';
import { PaywallHeadline } from '@/components/subscription/PaywallHeadline';
import { PlanOffer } from '@/components/subscription/PlanOffer';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { TitleBar } from '@/components/ui/TitleBar';
import { usePaywall } from '@/hooks/subscription/usePaywall';
import type { RootScreenProps } from '@/navigation/routes';
import { MAX_COMPACT_FONT_SCALE, SCREEN_MARGIN } from '@/theme';

export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>): ReactElement {
  const { product, isPro, activeRequest, outcome, reloadProduct, purchasePro, restorePurchases } =
    usePaywall();
  // In large text, the benefits would push the price out of view while Subscribe stays visible.
  const isPriceFirst = useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;

  return (
    <Screen>
      <TitleBar prefix="Deckbeam" emphasis="Pro">
        <IconButton icon={X} label="Close" onPress={navigation.goBack} />
      </TitleBar>
      {isPro ? (
        <StatusMessage
          icon={Crown}
          tone="success"
          title="Welcome to Pro"
          message="Every feature is now yours."
        />
      ) : (
        <>
          <ScrollView contentContainerStyle={styles.content}>
            <PaywallHeadline trigger={route.params.trigger} />
            {!isPriceFirst && <BenefitList />}
            <PlanOffer product={product} onReload={reloadProduct} />
            {isPriceFirst && <BenefitList />}
          </ScrollView>
          <ActionBar>
            {outcome && <BillingNotice outcome={outcome} />}
            <Button
              label="Subscribe"
              disabled={
                product === 'loading' || product === 'unavailable' || activeRequest === 'restore'
              }
              isLoading={activeRequest === 'purchase'}
              onPress={purchasePro}
            />
            <Button
              variant="secondary"
              label="Restore"
              disabled={activeRequest === 'purchase'}
              isLoading={activeRequest === 'restore'}
              onPress={restorePurchases}
            />
          </ActionBar>
          <LegalLinks />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, paddingHorizontal: SCREEN_MARGIN, paddingTop: 2, paddingBottom: 12 },
});
