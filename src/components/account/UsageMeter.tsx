import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { DAILY_LIMIT_MESSAGE } from '@/constants/messages';
import { countRemainingGenerations, getDailyLimit } from '@/deck/quota';

interface Props {
  generationsUsed: number;
  isPro: boolean;
}

export function UsageMeter({ generationsUsed, isPro }: Props): ReactElement {
  const dailyLimit = getDailyLimit(isPro);
  const remainingCount = countRemainingGenerations(generationsUsed, isPro);

  return (
    <View style={styles.meter}>
      <View accessible style={styles.labels}>
        <AppText variant="caption" color="secondaryText">
          Generations today
        </AppText>
        <AppText variant="strongCaption" color={remainingCount > 0 ? 'text' : 'warning'}>
          {remainingCount > 0 ? `${remainingCount} of ${dailyLimit} left` : DAILY_LIMIT_MESSAGE}
        </AppText>
      </View>
      <ProgressBar progress={remainingCount / dailyLimit} label="Generations left today" />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: 6 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
});
