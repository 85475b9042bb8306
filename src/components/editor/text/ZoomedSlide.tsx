import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { SlideView } from '@/components/slide/SlideView';
import { getTargetKey, type TextTarget } from '@/deck/slideText';
import { findDraftTarget } from '@/deck/textDraft';
import { useCurrentScenes } from '@/hooks/editor/useCurrentScenes';
import type { InputRegistry } from '@/hooks/editor/useDraftInput';
import { useTextStore } from '@/hooks/editor/useEditorStores';
import { useZoomAnimation } from '@/hooks/editor/useZoomAnimation';
import { useContentWidth } from '@/hooks/useContentWidth';
import { usePhotoSourceUri } from '@/hooks/usePhotoSourceUri';
import { isFooterField } from '@/scene/footerFields';
import { SLIDE_HEIGHT, SLIDE_WIDTH } from '@/scene/types';
import { boxShadows, SCREEN_MARGIN } from '@/theme';

import { FieldEditor } from './FieldEditor';
import { findFillBehind, getZoom } from './zoomGeometry';
import { SlideTextButtons } from '../slides/SlideTextButtons';

interface Props {
  target: TextTarget;
  inputs: InputRegistry;
}

/** Draws the current slide so large that the text box of `target` fills the screen's width. */
export function ZoomedSlide({ target, inputs }: Props): ReactElement {
  const scenes = useCurrentScenes();
  const { scene } = scenes;
  const photoSourceUri = usePhotoSourceUri(scene);
  const { draft, requestFocus, stopEditing } = useTextStore((state) => state);
  const viewportWidth = useContentWidth() + 2 * SCREEN_MARGIN;
  const [viewportHeight, setViewportHeight] = useState<number>();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const zoomedBox = scene.textBoxes.find((box) => box.field === target.field) ?? scene.textBoxes[0];
  const { scale, slideLeft } = getZoom(zoomedBox, viewportWidth);
  const { zoomStyle, isZooming } = useZoomAnimation(scale, slideLeft);

  // Centers the focused input whenever the keyboard or the draft's text can have moved it.
  useEffect(() => {
    if (!contentRef.current || viewportHeight === undefined) return;
    inputs.get(getTargetKey(target))?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const offset = Math.max(0, y + (height - viewportHeight) / 2);
      scrollRef.current?.scrollTo({ y: offset, animated: false });
    });
  }, [inputs, target, draft, viewportHeight]);

  function handlePress(action: () => void): void {
    // The second tap of a double tap lands on whatever has zoomed under the finger.
    if (isZooming()) requestFocus(target);
    else action();
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="always"
      alwaysBounceVertical={false}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      contentContainerStyle={styles.grow}>
      <View ref={contentRef} collapsable={false} style={styles.grow}>
        <Animated.View style={[styles.stage, { minHeight: SLIDE_HEIGHT * scale }, zoomStyle]}>
          <View aria-hidden style={[styles.slide, { left: slideLeft }]}>
            <SlideView
              scene={scene}
              width={SLIDE_WIDTH * scale}
              hiddenField={zoomedBox.field}
              photoSourceUri={photoSourceUri}
            />
          </View>
          <Pressable
            accessible={false}
            aria-hidden
            tabIndex={-1}
            onPress={() => handlePress(stopEditing)}
            style={StyleSheet.absoluteFill}
          />
          <View
            style={[
              styles.buttons,
              { left: slideLeft, width: SLIDE_WIDTH * scale, height: SLIDE_HEIGHT * scale },
            ]}>
            <SlideTextButtons
              scenes={scenes}
              scale={scale}
              omittedField={target.field}
              onPress={(pressedTarget) =>
                handlePress(() => requestFocus(findDraftTarget(draft, pressedTarget)))
              }
            />
          </View>
          {scene.textBoxes.map(({ field, ...text }) =>
            isFooterField(field) ? null : (
              <FieldEditor
                key={field}
                field={field}
                text={text}
                backgroundFill={findFillBehind(scene, text.frame)}
                isActive={field === target.field}
                viewportWidth={viewportWidth}
                viewportHeight={viewportHeight}
                inputs={inputs}
                onPress={() => requestFocus(target)}
              />
            )
          )}
        </Animated.View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1, overflow: 'hidden' },
  stage: { flexGrow: 1, transformOrigin: 'top left' },
  slide: { position: 'absolute', boxShadow: boxShadows.slide, pointerEvents: 'none' },
  buttons: { position: 'absolute', pointerEvents: 'box-none' },
});
