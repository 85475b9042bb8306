import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { SlideBulletRow } from '@/components/slide/SlideBulletRow';
import { SlideFill } from '@/components/slide/SlideFill';
import { getTextContainerStyle, getTextStyle } from '@/components/slide/slideStyles';
import type { SlideField } from '@/deck/slideText';
import type { InputRegistry } from '@/hooks/editor/useDraftInput';
import { useTextStore } from '@/hooks/editor/useEditorStores';
import type { Fill, SceneText } from '@/scene/types';
import { colors, radii } from '@/theme';

import { inputStyles } from './inputStyles';
import { SlideInput } from './SlideInput';
import { getZoom, TEXT_MARGIN } from './zoomGeometry';

/** The distance from the text's frame to its outline. */
const OUTLINE_OFFSET = 10;

interface Props {
  field: SlideField;
  text: SceneText;
  /** Drawn behind enlarged text, which can extend over its neighbours. */
  backgroundFill: Fill;
  isActive: boolean;
  viewportWidth: number;
  viewportHeight?: number;
  inputs: InputRegistry;
  /** Called for a press inside the outline that misses the inputs. */
  onPress: () => void;
}

/** The outlined inputs of one text box, positioned over its frame on the zoomed slide. */
export function FieldEditor({
  field,
  text,
  backgroundFill,
  isActive,
  viewportWidth,
  viewportHeight,
  inputs,
  onPress,
}: Props): ReactElement {
  const inputCount = useTextStore((state) => state.draft[field].length);
  const { frame, bullet, direction } = text;
  const { scale, textScale } = getZoom(text, viewportWidth);
  const { justifyContent, rowGap } = getTextContainerStyle(text, textScale);
  const isEnlarged = textScale > scale;
  const isOnAccent = backgroundFill.type === 'gradient' || backgroundFill.color.role === 'accent';
  const boxStyle = {
    width: frame.width * scale + 2 * OUTLINE_OFFSET,
    minHeight: frame.height * scale + 2 * OUTLINE_OFFSET,
    // The background of enlarged text must not cut into the line above it.
    marginTop: frame.y * scale - (isEnlarged ? 0 : OUTLINE_OFFSET),
    justifyContent,
    rowGap,
  };

  return (
    <View
      collapsable={false}
      aria-hidden={!isActive}
      style={[styles.box, boxStyle, !isActive && inputStyles.offScreen]}>
      {isEnlarged && <SlideFill fill={backgroundFill} style={styles.background} />}
      <Pressable
        accessible={false}
        aria-hidden
        tabIndex={-1}
        onPress={() => onPress()}
        style={[styles.background, styles.outline, isOnAccent && { borderColor: text.color.hex }]}
      />
      {Array.from({ length: inputCount }, (_, index) => {
        const input = (
          <SlideInput
            key={index}
            target={{ field, index }}
            text={text}
            scale={textScale}
            maxHeight={viewportHeight && viewportHeight - 2 * OUTLINE_OFFSET}
            inputs={inputs}
          />
        );
        return bullet ? (
          <SlideBulletRow
            key={index}
            bullet={bullet}
            direction={direction}
            pointIndex={index}
            scale={textScale}
            textStyle={getTextStyle(text, textScale)}>
            {input}
          </SlideBulletRow>
        ) : (
          input
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    marginLeft: TEXT_MARGIN - OUTLINE_OFFSET,
    marginBottom: OUTLINE_OFFSET,
    padding: OUTLINE_OFFSET,
  },
  background: { ...StyleSheet.absoluteFill, borderRadius: radii.iconTile },
  outline: { borderWidth: 2, borderColor: colors.primary },
});
