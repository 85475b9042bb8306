import InfinityIcon from 'lucide-react-native/icons/infinity';
import Layers from 'lucide-react-native/icons/layers';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { SLIDE_COUNTS } from '@/deck/limits';
import { PRO_DAILY_LIMIT } from '@/deck/quota';

const BENEFITS = [
  { icon: Share, title: 'Export', description: 'PowerPoint, Keynote, Google Slides, PDF' },
  {
    icon: InfinityIcon,
    title: 'Unlimited generation',
    description: `Fair use: up to ${PRO_DAILY_LIMIT} decks a day`,
  },
  {
    icon: Layers,
    title: 'Long decks',
    description: `${SLIDE_COUNTS.long} slides for lectures and workshops`,
  },
];

export function BenefitList(): ReactElement {
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ icon, title, description }) => (
        <View key={title} accessible style={styles.benefit}>
          <IconTile icon={icon} />
          <View style={styles.texts}>
            <AppText variant="strongBody">{title}</AppText>
            <AppText variant="caption" color="secondaryText">
              {description}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10, paddingHorizontal: 8 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1 },
});
