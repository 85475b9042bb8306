import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DeckAppearance } from '@/deck/types';
import { usePhotoSourceUri } from '@/hooks/usePhotoSourceUri';
import { buildSlideScene } from '@/scene/buildSlideScene';
import type { SceneSlide } from '@/scene/types';
import { boxShadows, colors, radii } from '@/theme';

import { SlideView } from './SlideView';

interface Props {
  slide: SceneSlide;
  appearance: DeckAppearance;
  width: number;
  slideNumber?: number;
  /** `large` has rounder corners and a glow. Screen readers skip a `thumbnail`. */
  variant?: 'large' | 'thumbnail';
  isPresenting?: boolean;
}

/** A read-only slide with rounded corners and an outline. */
export const SlidePreview = memo(function SlidePreview({
  slide,
  appearance: { title, language, style, accentHex },
  width,
  slideNumber = 1,
  variant = 'thumbnail',
  isPresenting,
}: Props): ReactElement {
  const scene = useMemo(
    () => buildSlideScene(slide, { title, language, style, accentHex }, slideNumber),
    [slide, title, language, style, accentHex, slideNumber]
  );
  const photoSourceUri = usePhotoSourceUri(scene);
  const isLarge = variant === 'large';
  const corners = { borderRadius: isLarge ? radii.slide : radii.thumbnail };

  return (
    <View aria-hidden={!isLarge} style={[{ width }, corners, isLarge && styles.glow]}>
      <View style={[styles.clip, corners]}>
        <SlideView
          scene={scene}
          isPresenting={isPresenting}
          width={width}
          photoSourceUri={photoSourceUri}
        />
      </View>
      <View style={[styles.outline, corners]} />
    </View>
  );
});

const styles = StyleSheet.create({
  glow: { boxShadow: boxShadows.slide },
  clip: { overflow: 'hidden' },
  outline: {
    ...StyleSheet.absoluteFill,
    borderWidth: 1,
    borderColor: colors.border,
    pointerEvents: 'none',
  },
});
