import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SlideFan } from '@/components/slide/SlideFan';
import { AppText } from '@/components/ui/AppText';
import { SLIDE_COUNTS } from '@/deck/limits';
import { useContentWidth } from '@/hooks/useContentWidth';
import type { PaywallTrigger } from '@/navigation/routes';

/** In a shorter window, the illustration would push the price out of view. */
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 780;

const HEADLINES: Record<PaywallTrigger, string> = {
  generate: 'Generate more decks today',
  regenerate: 'Regenerate this deck today',
  longDeck: `Make a Long, ${SLIDE_COUNTS.long}-slide deck`,
  pptx: 'Take this deck to PowerPoint',
  pdf: 'Share this deck as a PDF',
  upgrade: 'Get more from every deck',
};

interface Props {
  trigger: PaywallTrigger;
}

export function PaywallHeadline({ trigger }: Props): ReactElement {
  const contentWidth = useContentWidth();
  const { height: windowHeight, fontScale } = useWindowDimensions();

  return (
    <View>
      {windowHeight >= MIN_ILLUSTRATED_WINDOW_HEIGHT * fontScale && (
        <View style={styles.illustration}>
          <SlideFan heading="Ready for the big screen" width={contentWidth} />
        </View>
      )}
      <AppText role="heading" variant="headline" align="center">
        {HEADLINES[trigger]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { marginTop: 8, marginBottom: 18 },
});
