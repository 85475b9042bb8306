import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { SCREEN_MARGIN } from '@/theme';

export interface LegalSection {
  icon: LucideIcon;
  title: string;
  points: string[];
}

interface Props {
  titlePrefix: string;
  titleEmphasis: string;
  summary: string;
  sections: LegalSection[];
}

export function LegalDocument({
  titlePrefix,
  titleEmphasis,
  summary,
  sections,
}: Props): ReactElement {
  const navigation = useNavigation();

  return (
    <Screen>
      <TitleBar prefix={titlePrefix} emphasis={titleEmphasis}>
        <IconButton icon={X} label="Close" onPress={navigation.goBack} />
      </TitleBar>
      <ScrollView contentContainerStyle={styles.content}>
        <AppText variant="title" style={styles.summary}>
          {summary}
        </AppText>
        {sections.map(({ icon, title, points }) => (
          <Card key={title} style={styles.section}>
            <View style={styles.sectionHeader}>
              <IconTile icon={icon} />
              <AppText role="heading" variant="subtitle" style={styles.text}>
                {title}
              </AppText>
            </View>
            {points.map((point) => (
              <View key={point} style={styles.point}>
                <AppText aria-hidden color="icon">
                  •
                </AppText>
                <AppText color="secondaryText" style={styles.text}>
                  {point}
                </AppText>
              </View>
            ))}
          </Card>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
  summary: { marginBottom: 4 },
  section: { gap: 10, padding: 14 },
  sectionHeader: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  point: { flexDirection: 'row', gap: 10, paddingLeft: 2 },
  text: { flex: 1 },
});
