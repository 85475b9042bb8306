import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { useAutosave } from '@/hooks/editor/useAutosave';
import { usePhotoStore, useTextStore } from '@/hooks/editor/useEditorStores';
import { isCropVisible } from '@/store/editor/photoStore';

import { EditorDialogs } from './EditorDialogs';
import { EditorHeader } from './EditorHeader';
import { EditorOverview } from './EditorOverview';
import { CropScreen } from './photo/CropScreen';
import { SaveFailure } from './SaveFailure';
import { EditorSheets } from './sheets/EditorSheets';
import { InlineEditor } from './text/InlineEditor';

export function DeckEditor(): ReactElement {
  const isEditingText = useTextStore((state) => state.target !== null);
  const isCropping = usePhotoStore(isCropVisible);
  useAutosave();

  return (
    <View style={styles.fill}>
      {/* Covered views stay mounted, so that the strip retains its scroll position. */}
      <View collapsable={false} aria-hidden={isCropping} style={styles.fill}>
        <Screen>
          <EditorHeader />
          <SaveFailure />
          <View style={styles.fill}>
            <View
              collapsable={false}
              aria-hidden={isEditingText}
              style={[styles.fill, isEditingText && styles.hidden]}>
              <EditorOverview />
            </View>
            {isEditingText && <InlineEditor />}
          </View>
        </Screen>
      </View>
      {isCropping && <CropScreen />}
      <EditorSheets />
      <EditorDialogs />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
