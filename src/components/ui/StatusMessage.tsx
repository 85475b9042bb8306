import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Tone } from '@/theme';

import { AppText } from './AppText';
import { IconTile } from './IconTile';

interface Props {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
  children?: ReactNode;
}

/** An empty or error state, centred in the available space. */
export function StatusMessage({ icon, tone, title, message, children }: Props): ReactElement {
  useAnnouncement(title);

  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <IconTile icon={icon} tone={tone} size="large" />
      <AppText role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="secondaryText" align="center" style={styles.message}>
        {message}
      </AppText>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: 28 },
  title: { marginTop: 4 },
  message: { alignSelf: 'stretch' },
});
