import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { useEditorNavigation } from '@/hooks/editor/useEditorNavigation';
import { useDocumentStore, usePanelStore } from '@/hooks/editor/useEditorStores';
import { SCREEN_MARGIN } from '@/theme';

import { ClaimBanner } from './ClaimBanner';
import { NotesCard } from './NotesCard';
import { ReorderPanel } from './ReorderPanel';
import { SlideCaption } from './SlideCaption';
import { SlidePager } from './slides/SlidePager';
import { SlideStrip } from './slides/SlideStrip';
import { Toolbar } from './Toolbar';

/** Everything below the header while no text is being edited. */
export const EditorOverview = memo(function EditorOverview(): ReactElement {
  const { presentDeck, exportDeck } = useEditorNavigation();
  const isReordering = usePanelStore((state) => state.panel === 'reorder');
  const slideIndex = useDocumentStore((state) => state.slideIndex);
  const scrollRef = useRef<ScrollView>(null);

  // A small screen may be scrolled down to the previous slide's notes.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [slideIndex]);

  return (
    <>
      <ScrollView
        ref={scrollRef}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.scrollContent}>
        <SlidePager />
        <SlideCaption />
        <SlideStrip />
        <View style={styles.details}>
          <ClaimBanner />
          <NotesCard />
        </View>
      </ScrollView>
      <ActionBar>
        {isReordering ? <ReorderPanel /> : <Toolbar />}
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            label="Present"
            icon={Play}
            onPress={presentDeck}
            style={styles.button}
          />
          <Button label="Export" icon={Share} onPress={exportDeck} style={styles.button} />
        </View>
      </ActionBar>
    </>
  );
});

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, paddingTop: 4, paddingBottom: 6 },
  details: { flexGrow: 1, gap: 8, paddingHorizontal: SCREEN_MARGIN },
  buttons: { flexDirection: 'row', gap: 10 },
  button: { flex: 1 },
});
