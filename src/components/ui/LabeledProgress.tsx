import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';

interface Props {
  label: string;
  countLabel?: string;
  /** From 0 to 1. */
  progress: number;
}

export function LabeledProgress({ label, countLabel, progress }: Props): ReactElement {
  useAnnouncement(label);

  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <AppText variant="title">{label}</AppText>
        <AppText variant="caption" color="secondaryText">
          {countLabel}
        </AppText>
      </View>
      <ProgressBar progress={progress} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
