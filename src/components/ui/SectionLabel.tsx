import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme';

import { AppText } from './AppText';

interface Props {
  label: string;
}

export function SectionLabel({ label }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="label" color="secondaryText" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.divider} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { letterSpacing: 1.2, textTransform: 'uppercase' },
  divider: { flex: 1, height: 1, backgroundColor: colors.border },
});
