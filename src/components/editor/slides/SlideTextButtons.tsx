import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SlideText } from '@/components/slide/SlideText';
import type { SlideField, TextTarget } from '@/deck/slideText';
import type { EditorScenes } from '@/hooks/editor/useCurrentScenes';
import { isFooterField } from '@/scene/footerFields';
import { MIN_TOUCH_SIZE } from '@/theme';

import { getEditButtonLabel } from '../labels';
import { FrameButton } from './FrameButton';
import { extendFrame, getParagraphFrames } from './touchFrames';

export const PROMPT_OPACITY = 0.45;

interface Props {
  scenes: EditorScenes;
  scale: number;
  /** The field whose inputs are on screen. */
  omittedField?: SlideField;
  onPress: (target: TextTarget) => void;
}

/** Overlays a button on each editable paragraph of a slide, and a prompt on each empty field. */
export function SlideTextButtons({ scenes, scale, omittedField, onPress }: Props): ReactElement {
  const { scene, promptScene } = scenes;
  const boxFrames = promptScene.textBoxes.map((box) => box.frame);

  return (
    <>
      {promptScene.textBoxes.map((box, boxIndex) => {
        const { field } = box;
        if (isFooterField(field) || field === omittedField) return null;
        const { paragraphs } = scene.textBoxes[boxIndex];
        const frames = getParagraphFrames(box);
        const otherFrames = [...frames, ...boxFrames.filter((frame) => frame !== box.frame)];

        return (
          <Fragment key={field}>
            {paragraphs.length === 0 && (
              <View aria-hidden style={styles.prompt}>
                <SlideText text={box} scale={scale} />
              </View>
            )}
            {frames.map((frame, index) => (
              <FrameButton
                key={index}
                label={getEditButtonLabel({ field, index }, paragraphs[index] ?? '')}
                frame={extendFrame(frame, otherFrames, MIN_TOUCH_SIZE / scale)}
                scale={scale}
                onPress={() => onPress({ field, index })}
              />
            ))}
          </Fragment>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { ...StyleSheet.absoluteFill, opacity: PROMPT_OPACITY, pointerEvents: 'none' },
});
