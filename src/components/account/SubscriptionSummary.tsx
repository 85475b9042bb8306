import dayjs from 'dayjs';
import Crown from 'lucide-react-native/icons/crown';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import type { SubscriptionTerm } from '@/deck/entitlement';

import { UsageMeter } from './UsageMeter';

const TERM_LABELS: Record<SubscriptionTerm['type'], string> = {
  renews: 'Renews',
  ends: 'Ends',
  unverified: 'Renewal not confirmed.\nActive until',
};

interface Props {
  isPro: boolean;
  term: SubscriptionTerm | null;
  generationsUsed: number;
  onUpgrade: () => void;
}

export function SubscriptionSummary({
  isPro,
  term,
  generationsUsed,
  onUpgrade,
}: Props): ReactElement {
  const termLabel =
    term && `${TERM_LABELS[term.type]} ${dayjs(term.endDate).format('D MMMM YYYY')}`;

  return (
    <Card isHighlighted={isPro} style={styles.card}>
      <View accessible style={styles.header}>
        <IconTile icon={isPro ? Crown : Zap} />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <AppText variant="subtitle">{isPro ? 'Deckbeam Pro' : 'Free plan'}</AppText>
            {isPro && <Badge label="Active" />}
          </View>
          <AppText variant="caption" color="secondaryText">
            {isPro ? termLabel : 'Short and Medium decks'}
          </AppText>
        </View>
      </View>
      <UsageMeter generationsUsed={generationsUsed} isPro={isPro} />
      {!isPro && <Button label="Upgrade to Pro" icon={Crown} onPress={onUpgrade} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, padding: 14 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
