import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { LengthPicker } from '@/components/home/LengthPicker';
import { TopicField } from '@/components/home/TopicField';
import { AccentPicker } from '@/components/pickers/AccentPicker';
import { LanguageRow } from '@/components/pickers/LanguageRow';
import { StylePicker } from '@/components/pickers/StylePicker';
import { SlidePreview } from '@/components/slide/SlidePreview';
import { QuotaChip } from '@/components/subscription/QuotaChip';
import { ActionBar } from '@/components/ui/ActionBar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { Screen } from '@/components/ui/Screen';
import { TextButton } from '@/components/ui/TextButton';
import { TitleBar } from '@/components/ui/TitleBar';
import { OFFLINE_MESSAGE } from '@/constants/messages';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useDeckForm } from '@/hooks/useDeckForm';
import { SCREEN_MARGIN } from '@/theme';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const contentWidth = useContentWidth();
  const form = useDeckForm();
  const { appearance, previewSlide } = form;

  return (
    <Screen hasTabBar>
      <TitleBar prefix="New" emphasis="presentation">
        <QuotaChip />
      </TitleBar>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}>
        <TopicField
          text={form.topicText}
          errorMessage={form.topicErrorMessage}
          onChangeText={form.setTopicText}
        />
        <View style={styles.options}>
          <View accessible role="img" aria-label={`Title slide preview: ${previewSlide.heading}`}>
            <SlidePreview
              variant="large"
              slide={previewSlide}
              appearance={appearance}
              width={contentWidth}
            />
          </View>
          <View style={styles.stylePicker}>
            <StylePicker
              slide={previewSlide}
              appearance={appearance}
              columnCount={4}
              onSelect={form.setStyle}
            />
          </View>
          <LengthPicker
            selectedLength={form.length}
            isPro={form.isPro}
            onSelect={form.selectLength}
          />
          <ListGroup>
            <LanguageRow
              label="Language"
              language={appearance.language}
              onSelect={form.setLanguage}
            />
          </ListGroup>
        </View>
        <AccentPicker accentHex={appearance.accentHex} onSelect={form.setAccentHex} />
        <TextButton
          variant="link"
          label="An AI model writes from your topic. Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
      </ScrollView>
      <View style={styles.footer}>
        <ActionBar>
          {!form.isOnline && <Banner icon={WifiOff} tone="warning" message={OFFLINE_MESSAGE} />}
          <Button
            label="Generate"
            icon={Sparkles}
            disabled={!form.canGenerate}
            onPress={form.generateDeck}
          />
        </ActionBar>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 6 },
  options: { gap: 10, marginBottom: 4 },
  stylePicker: { marginTop: 4, marginBottom: -2 },
  footer: { paddingBottom: 12 },
});
