import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Copy from 'lucide-react-native/icons/copy';
import ImageIcon from 'lucide-react-native/icons/image';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Palette from 'lucide-react-native/icons/palette';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { Card } from '@/components/ui/Card';
import { MAX_SLIDE_COUNT } from '@/deck/limits';
import { useDocumentStore, usePanelStore } from '@/hooks/editor/useEditorStores';
import { useToastStore } from '@/hooks/useAppContainer';
import { getCurrentSlide } from '@/store/editor/documentStore';

import { ToolButton } from './ToolButton';

/** A double tap on Duplicate makes one copy. */
const DUPLICATE_DEBOUNCE_MS = 400;

export function Toolbar(): ReactElement {
  const slideCount = useDocumentStore((state) => state.document.slides.length);
  const hasPhotoFrame = useDocumentStore((state) => getCurrentSlide(state).layout === 'photoSplit');
  const duplicateSlide = useDocumentStore((state) => state.duplicateSlide);
  const openPanel = usePanelStore((state) => state.openPanel);
  const showToast = useToastStore((state) => state.showToast);
  const duplicateOnce = useDebouncedCallback(duplicateSlide, DUPLICATE_DEBOUNCE_MS, {
    leading: true,
    trailing: false,
  });

  function requireCapacity(action: () => void): void {
    if (slideCount < MAX_SLIDE_COUNT) action();
    else showToast(`A deck holds up to ${MAX_SLIDE_COUNT} slides.`);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <ToolButton icon={LayoutTemplate} label="Layout" onPress={() => openPanel('layout')} />
        <ToolButton
          icon={SquarePlus}
          label="Add slide"
          onPress={() => requireCapacity(() => openPanel('addSlide'))}
        />
        <ToolButton
          icon={ImageIcon}
          label="Photo"
          disabled={!hasPhotoFrame}
          onPress={() => openPanel('photo')}
        />
        <ToolButton icon={Palette} label="Theme" onPress={() => openPanel('theme')} />
      </View>
      <View style={styles.row}>
        <ToolButton icon={Copy} label="Duplicate" onPress={() => requireCapacity(duplicateOnce)} />
        <ToolButton
          icon={ArrowLeftRight}
          label="Reorder"
          disabled={slideCount === 1}
          onPress={() => openPanel('reorder')}
        />
        <ToolButton icon={RefreshCw} label="Regenerate" onPress={() => openPanel('regenerate')} />
        <ToolButton
          icon={Trash}
          iconColor="danger"
          label="Delete"
          disabled={slideCount === 1}
          onPress={() => openPanel('deleteSlide')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 4 },
  row: { flexDirection: 'row' },
});
