import { useIsFocused } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { TextButton } from '@/components/ui/TextButton';
import { useDocumentStore, usePanelStore } from '@/hooks/editor/useEditorStores';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { playSelectionHaptic } from '@/services/haptics';
import { MAX_COMPACT_FONT_SCALE } from '@/theme';

import { TOOL_BUTTON_HEIGHT, ToolButton } from './ToolButton';

/** Replaces the toolbar instead of opening a sheet, so that the strip can still be dragged. */
export function ReorderPanel(): ReactElement {
  const slideIndex = useDocumentStore((state) => state.slideIndex);
  const lastIndex = useDocumentStore((state) => state.document.slides.length - 1);
  const reorderSlide = useDocumentStore((state) => state.reorderSlide);
  const closePanel = usePanelStore((state) => state.closePanel);
  useHardwareBack(useIsFocused(), closePanel);

  const moves = [
    { icon: ArrowLeftToLine, label: 'To start', toIndex: 0 },
    { icon: ArrowLeft, label: 'Move earlier', toIndex: Math.max(slideIndex - 1, 0) },
    { icon: ArrowRight, label: 'Move later', toIndex: Math.min(slideIndex + 1, lastIndex) },
    { icon: ArrowRightToLine, label: 'To end', toIndex: lastIndex },
  ];

  function moveCurrentSlide(toIndex: number): void {
    playSelectionHaptic();
    reorderSlide(slideIndex, toIndex);
  }

  return (
    <Card isHighlighted style={styles.card}>
      <View style={styles.moves}>
        {moves.map(({ icon, label, toIndex }) => (
          <ToolButton
            key={label}
            icon={icon}
            label={label}
            disabled={toIndex === slideIndex}
            onPress={() => moveCurrentSlide(toIndex)}
          />
        ))}
      </View>
      <View style={styles.footer}>
        <AppText
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.hint}>
          Or hold a slide in the strip and drag it.
        </AppText>
        <TextButton label="Done" onPress={closePanel} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 4 },
  moves: { flexDirection: 'row' },
  footer: {
    minHeight: TOOL_BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
  },
  hint: { flex: 1 },
});
