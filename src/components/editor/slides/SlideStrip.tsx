import { memo, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, type FlatListProps } from 'react-native';
import DraggableFlatList, {
  ScaleDecorator,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { useDocumentStore } from '@/hooks/editor/useEditorStores';
import { useStripDrag } from '@/hooks/editor/useStripDrag';
import { useContentWidth } from '@/hooks/useContentWidth';
import { SCREEN_MARGIN } from '@/theme';

import { CELL_PADDING, CELL_WIDTH, SlideThumbnail } from './SlideThumbnail';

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

/** The reorderable thumbnails, with the current slide centered. */
export const SlideStrip = memo(function SlideStrip(): ReactElement {
  const listRef = useRef<FlatList<string>>(null);
  const dragProps = useStripDrag(listRef);
  const slideIndex = useDocumentStore((state) => state.slideIndex);
  const listWidth = useContentWidth() + 2 * SCREEN_MARGIN;
  const contentWidth = dragProps.data.length * CELL_WIDTH + 2 * LIST_PADDING;
  const animated = !useReducedMotion();
  const offset = Math.max(0, LIST_PADDING + (slideIndex + 0.5) * CELL_WIDTH - listWidth / 2);

  useEffect(() => listRef.current?.scrollToOffset({ offset, animated }), [offset, animated]);

  return (
    <DraggableFlatList
      {...dragProps}
      ref={listRef}
      horizontal
      role="radiogroup"
      aria-label="Slides"
      renderItem={renderThumbnail}
      getItemLayout={getItemLayout}
      initialNumToRender={Math.ceil(listWidth / CELL_WIDTH)}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      // A slide added at the end lies beyond the scroll range until the content has grown.
      onContentSizeChange={() => listRef.current?.scrollToOffset({ offset, animated })}
      contentContainerStyle={[styles.content, { width: contentWidth }]}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: LIST_PADDING },
});
