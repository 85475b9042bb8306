import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SLIDE_HEIGHT, SLIDE_WIDTH, type SlideScene, type TextField } from '@/scene/types';

import { SlideFill } from './SlideFill';
import { SlidePhoto } from './SlidePhoto';
import { SlideShape } from './SlideShape';
import { SlideText } from './SlideText';

interface Props {
  scene: SlideScene;
  width: number;
  /** The resolved URI of the slide's photo. Without it, the photo placeholder is drawn. */
  photoSourceUri?: string;
  /** The text box to omit while the editor overlays its inputs. */
  hiddenField?: TextField;
  /** Draws a missing photo as the accent block of an export, instead of the placeholder. */
  isPresenting?: boolean;
}

export const SlideView = memo(function SlideView({
  scene,
  width,
  photoSourceUri,
  hiddenField,
  isPresenting = false,
}: Props): ReactElement {
  const scale = width / SLIDE_WIDTH;
  // At a fractional height, the background would show below a shape that reaches the edge.
  const height = Math.floor(SLIDE_HEIGHT * scale);
  const textBoxes = scene.textBoxes.filter(
    ({ field, paragraphs }) => field !== hiddenField && paragraphs.length > 0
  );

  return (
    // The scene is already mirrored for its language, so the phone's direction must not apply.
    <View style={[styles.slide, { width, height, direction: 'ltr' }]}>
      <SlideFill fill={scene.background} style={StyleSheet.absoluteFill} />
      {scene.shapes.map((shape, index) => (
        <SlideShape key={index} shape={shape} scale={scale} />
      ))}
      {scene.photo && (
        <SlidePhoto
          photo={scene.photo}
          scale={scale}
          sourceUri={photoSourceUri}
          isPresenting={isPresenting}
        />
      )}
      {textBoxes.map((textBox) => (
        <SlideText key={textBox.field} text={textBox} scale={scale} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  slide: { overflow: 'hidden' },
});
