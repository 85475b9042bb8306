import FileText from 'lucide-react-native/icons/file-text';
import Presentation from 'lucide-react-native/icons/presentation';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { formatCount } from '@/deck/deckLabels';
import type { DeckDocument } from '@/deck/types';
import { buildExportFileName } from '@/export/fileName';
import type { ExportFormat } from '@/services/exportFiles';

interface Props {
  deckDocument: DeckDocument;
  format: ExportFormat;
}

export function ExportFileCard({ deckDocument: { deck, slides }, format }: Props): ReactElement {
  const hasNotes = format === 'pptx' && slides.some((slide) => slide.speakerNotes);
  const slideCountLabel = formatCount(slides.length, 'slide');

  return (
    <Card style={styles.card}>
      <IconTile icon={format === 'pptx' ? Presentation : FileText} />
      <View style={styles.texts}>
        <AppText variant="strongBody">{buildExportFileName(deck.title, format)}</AppText>
        <AppText variant="caption" color="secondaryText">
          {hasNotes ? `${slideCountLabel} with speaker notes` : slideCountLabel}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  texts: { flex: 1, gap: 2 },
});
