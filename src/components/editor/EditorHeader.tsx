import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { useDocumentStore, useEditorStores, useSaveStore } from '@/hooks/editor/useEditorStores';
import { colors, MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, SCREEN_MARGIN } from '@/theme';

const SAVE_INDICATORS = {
  saved: { Icon: Check, label: 'Saved', color: 'secondaryText' },
  unsaved: { Icon: CircleDashed, label: 'Saving…', color: 'secondaryText' },
  failed: { Icon: CircleAlert, label: 'Not saved', color: 'danger' },
} as const;

export const EditorHeader = memo(function EditorHeader(): ReactElement {
  const navigation = useNavigation();
  const { documentStore, panelStore, textStore } = useEditorStores();
  const { undoEdit, redoEdit } = documentStore.getState();
  const title = useDocumentStore((state) => state.document.deck.title);
  const canUndo = useStore(documentStore.temporal, (state) => state.pastStates.length > 0);
  const canRedo = useStore(documentStore.temporal, (state) => state.futureStates.length > 0);
  const { Icon, label, color } = useSaveStore((state) => SAVE_INDICATORS[state.status]);

  function startRename(): void {
    textStore.getState().stopEditing();
    panelStore.getState().openPanel('rename');
  }

  function closeEditor(): void {
    textStore.getState().stopEditing();
    // The second tap of a double tap arrives while the screen is sliding away.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <View style={styles.header}>
      <IconButton icon={ArrowLeft} label="Back" onPress={closeEditor} />
      <SpringPressable
        aria-label={`Rename ${title}. ${label}`}
        onPress={startRename}
        style={styles.title}>
        <AppText
          variant="subtitle"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {title}
        </AppText>
        <View style={styles.saveIndicator}>
          <Icon size={14} color={colors[color]} />
          <AppText variant="caption" color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {label}
          </AppText>
        </View>
      </SpringPressable>
      <IconButton icon={Undo} label="Undo" disabled={!canUndo} onPress={undoEdit} />
      <IconButton icon={Redo} label="Redo" disabled={!canRedo} onPress={redoEdit} />
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 4,
  },
  title: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginLeft: 4 },
  saveIndicator: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
