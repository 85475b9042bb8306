import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SlideFan } from '@/components/slide/SlideFan';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useContentWidth } from '@/hooks/useContentWidth';
import { SCREEN_MARGIN } from '@/theme';

interface Props {
  onStartDeck: () => void;
}

export function EmptyDeckList({ onStartDeck }: Props): ReactElement {
  const contentWidth = useContentWidth();

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <SlideFan heading="Your first deck" width={contentWidth} />
      <AppText role="heading" variant="title" align="center" style={styles.message}>
        No decks yet — type a topic on Home.
      </AppText>
      <Button label="Start a deck" icon={Sparkles} onPress={onStartDeck} style={styles.button} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SCREEN_MARGIN },
  message: { maxWidth: 260, marginTop: 40, marginBottom: 24 },
  button: { minWidth: 218 },
});
