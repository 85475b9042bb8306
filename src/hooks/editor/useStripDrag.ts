import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { useShallow } from 'zustand/react/shallow';

import { playSelectionHaptic } from '@/services/haptics';

import { useDocumentStore } from './useEditorStores';

const DRAG_ACTIVATION_DISTANCE = 2;
/** Until a thumbnail is held, the list's pan gesture must not take a swipe away from scrolling. */
const IDLE_ACTIVATION_DISTANCE = 10_000;
const AUTO_SCROLL_EDGE_WIDTH = 16;
const AUTO_SCROLL_STEP = 8;
const AUTO_SCROLL_INTERVAL_MS = 16;

type DragProps = Omit<DraggableFlatListProps<string>, 'renderItem'>;
type DragValues = Parameters<NonNullable<DragProps['onAnimValInit']>>[0];

/** Returns -1 or 1 if the held thumbnail has been dragged to the left or right edge, else 0. */
function getAutoScrollDirection(values: DragValues): number {
  const dragDistance = values.touchTranslate.value;
  const leftGap = values.hoverOffset.value - values.scrollOffset.value;
  const rightGap = values.containerSize.value - leftGap - values.activeCellSize.value;
  if (leftGap < AUTO_SCROLL_EDGE_WIDTH && dragDistance < -AUTO_SCROLL_EDGE_WIDTH) return -1;
  return rightGap < AUTO_SCROLL_EDGE_WIDTH && dragDistance > AUTO_SCROLL_EDGE_WIDTH ? 1 : 0;
}

/** Returns the list's data and drag props. The data are keys, which typing does not change. */
export function useStripDrag(listRef: RefObject<FlatList<string> | null>): DragProps {
  const slideIds = useDocumentStore(
    useShallow((state) => state.document.slides.map((slide) => slide.id))
  );
  const reorderSlide = useDocumentStore((state) => state.reorderSlide);
  const selectSlide = useDocumentStore((state) => state.selectSlide);
  const dragValuesRef = useRef<DragValues>(null);
  const [isDragging, setIsDragging] = useState(false);
  // The list clears its drag state only when its keys change. After a drop at the original index,
  // it would otherwise report that drop again on every later touch.
  const [keyVersion, setKeyVersion] = useState(0);
  const keys = useMemo(() => slideIds.map((id) => `${id}.${keyVersion}`), [slideIds, keyVersion]);

  useEffect(() => {
    const values = dragValuesRef.current;
    if (!isDragging || !values) return;
    const intervalId = setInterval(() => {
      const step = getAutoScrollDirection(values) * AUTO_SCROLL_STEP;
      if (step === 0 || !values.isTouchActiveNative.value) return;
      const offset = Math.max(0, values.scrollOffset.value + step);
      listRef.current?.scrollToOffset({ offset, animated: false });
    }, AUTO_SCROLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isDragging, listRef]);

  return {
    data: keys,
    // A row is otherwise not rendered again when only its index changes.
    extraData: keys,
    keyExtractor: (key) => key,
    activationDistance: isDragging ? DRAG_ACTIVATION_DISTANCE : IDLE_ACTIVATION_DISTANCE,
    // Disables the list's own auto-scroll, which jumps when a drag starts in a scrolled list.
    autoscrollThreshold: -1,
    onAnimValInit(values) {
      dragValuesRef.current = values;
    },
    onDragBegin() {
      playSelectionHaptic();
      setIsDragging(true);
    },
    onPlaceholderIndexChange: playSelectionHaptic,
    onDragEnd({ from, to }) {
      setIsDragging(false);
      if (from === to) setKeyVersion((version) => version + 1);
      selectSlide(from);
      reorderSlide(from, to);
    },
  };
}
