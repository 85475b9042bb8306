import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors } from '@/theme';

interface Props {
  /** Read by screen readers. */
  label: string;
}

/** A loading state, centred in the available space. */
export function Spinner({ label }: Props): ReactElement {
  return (
    <View accessible role="status" aria-label={label} style={styles.container}>
      <ActivityIndicator color={colors.icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center' },
});
