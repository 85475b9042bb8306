import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { SlideView } from '@/components/slide/SlideView';
import type { Deck } from '@/deck/types';
import { useFirstSlide } from '@/hooks/decks/useFirstSlide';
import { useThumbnailCapture } from '@/hooks/decks/useThumbnailCapture';
import { usePhotoSourceUri } from '@/hooks/usePhotoSourceUri';
import { buildSlideScene } from '@/scene/buildSlideScene';
import type { Size } from '@/scene/types';

interface Props {
  deck: Deck;
  size: Size;
  isOnScreen: boolean;
}

/** Loads and draws the deck's first slide once its row is on screen, and caches an image of it. */
export function LiveThumbnail({ deck, size, isOnScreen }: Props): ReactElement | null {
  const slide = useFirstSlide(deck.id, isOnScreen);
  const scene = useMemo(() => slide && buildSlideScene(slide, deck, 1), [slide, deck]);
  const photoSourceUri = usePhotoSourceUri(scene);
  // A photo decodes asynchronously, so a capture could show an empty frame in its place.
  const viewRef = useThumbnailCapture(deck, size, isOnScreen && scene !== null && !photoSourceUri);

  if (!scene) return null;
  return (
    <View ref={viewRef} testID="live-thumbnail" collapsable={false} style={size}>
      <SlideView scene={scene} width={size.width} photoSourceUri={photoSourceUri} />
    </View>
  );
}
