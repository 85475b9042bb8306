import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { LabeledProgress } from '@/components/ui/LabeledProgress';
import { FORMAT_LABELS } from '@/constants/labels';
import type { DeckDocument } from '@/deck/types';
import { useContentWidth } from '@/hooks/useContentWidth';
import type { ExportFormat } from '@/services/exportFiles';
import { SCREEN_MARGIN } from '@/theme';

import { ExportFileCard } from './ExportFileCard';
import { SlideStack } from './SlideStack';

interface Props {
  /** Null while the deck is loading. */
  deckDocument: DeckDocument | null;
  format: ExportFormat;
  /** Null once the file is ready. */
  completedSlideCount: number | null;
}

export function ExportSummary({ deckDocument, format, completedSlideCount }: Props): ReactElement {
  const stackWidth = useContentWidth() - 2 * SCREEN_MARGIN;
  const slideCount = deckDocument?.slides.length;

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {deckDocument && <SlideStack deckDocument={deckDocument} width={stackWidth} />}
      {completedSlideCount === null ? (
        <LabeledProgress label={`Your ${FORMAT_LABELS[format]} is ready`} progress={1} />
      ) : (
        <LabeledProgress
          label={`Preparing ${FORMAT_LABELS[format]}`}
          countLabel={slideCount ? `${completedSlideCount} of ${slideCount} slides` : undefined}
          progress={slideCount ? completedSlideCount / slideCount : 0}
        />
      )}
      {deckDocument && <ExportFileCard deckDocument={deckDocument} format={format} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 22,
    paddingHorizontal: 2 * SCREEN_MARGIN,
    paddingVertical: 12,
  },
});
