import { memo, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, type FlatListProps } from 'react-native';
import DraggableFlatList, {
  ScaleDecorator,
  type DragEndParams,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';

import { useDocumentStore } from '@/hooks/editor/useEditorStores';
import { useContentWidth } from '@/hooks/useContentWidth';
import { playSelectionHaptic } from '@/services/haptics';
import { SCREEN_MARGIN } from '@/theme';

import { CELL_PADDING, CELL_WIDTH, SlideThumbnail } from './SlideThumbnail';

const DRAG_ACTIVATION_DISTANCE = 2;
/** Until a thumbnail is held, the list's pan gesture must not take a swipe away from scrolling. */
const IDLE_ACTIVATION_DISTANCE = 10_000;
const LIST_PADDING = SCREEN_MARGIN - CELL_PADDING;

const getItemLayout: FlatListProps<string>['getItemLayout'] = (_, index) => ({
  index,
  length: CELL_WIDTH,
  offset: LIST_PADDING + index * CELL_WIDTH,
});

function renderThumbnail({ getIndex, drag }: RenderItemParams<string>): ReactElement {
  return (
    <ScaleDecorator activeScale={1.06}>
      <SlideThumbnail index={getIndex() ?? 0} onStartDrag={drag} />
    </ScaleDecorator>
  );
}

/** The list holds only keys, so an edit inside a slide renders only that slide's thumbnail. */
export const SlideStrip = memo(function SlideStrip(): ReactElement {
  const listRef = useRef<FlatList<string>>(null);
  const slideIds = useDocumentStore(
    useShallow((state) => state.document.slides.map((slide) => slide.id))
  );
  const slideIndex = useDocumentStore((state) => state.slideIndex);
  const reorderSlide = useDocumentStore((state) => state.reorderSlide);
  const selectSlide = useDocumentStore((state) => state.selectSlide);
  const listWidth = useContentWidth() + 2 * SCREEN_MARGIN;
  const animated = !useReducedMotion();
  const offset = Math.max(0, LIST_PADDING + (slideIndex + 0.5) * CELL_WIDTH - listWidth / 2);
  const [isDragging, setIsDragging] = useState(false);
  // The list clears its drag state only when its keys change. After a drop at the original index,
  // it would go on auto-scrolling towards that thumbnail.
  const [keyVersion, setKeyVersion] = useState(0);
  const itemKeys = useMemo(
    () => slideIds.map((id) => `${id}.${keyVersion}`),
    [slideIds, keyVersion]
  );

  useEffect(() => listRef.current?.scrollToOffset({ offset, animated }), [offset, animated]);

  function handleDragBegin(): void {
    playSelectionHaptic();
    setIsDragging(true);
  }

  function handleDragEnd({ from, to }: DragEndParams<string>): void {
    setIsDragging(false);
    if (from === to) setKeyVersion((version) => version + 1);
    selectSlide(from);
    reorderSlide(from, to);
  }

  return (
    <DraggableFlatList
      ref={listRef}
      horizontal
      role="radiogroup"
      aria-label="Slides"
      data={itemKeys}
      // A row is otherwise not rendered again when only its index changes.
      extraData={itemKeys}
      keyExtractor={(itemKey) => itemKey}
      renderItem={renderThumbnail}
      getItemLayout={getItemLayout}
      initialNumToRender={Math.ceil(listWidth / CELL_WIDTH)}
      windowSize={3}
      activationDistance={isDragging ? DRAG_ACTIVATION_DISTANCE : IDLE_ACTIVATION_DISTANCE}
      showsHorizontalScrollIndicator={false}
      onDragBegin={handleDragBegin}
      onPlaceholderIndexChange={playSelectionHaptic}
      onDragEnd={handleDragEnd}
      // A slide added at the end lies beyond the scroll range until the content has grown.
      onContentSizeChange={() => listRef.current?.scrollToOffset({ offset, animated })}
      contentContainerStyle={[
        styles.content,
        { width: slideIds.length * CELL_WIDTH + 2 * LIST_PADDING },
      ]}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: LIST_PADDING },
});
