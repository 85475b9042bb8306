import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Deck } from '@/deck/types';
import { useDeckListStore } from '@/hooks/useAppContainer';
import type { Size } from '@/scene/types';
import { colors, radii } from '@/theme';

import { LiveThumbnail } from './LiveThumbnail';

interface Props {
  /** One revision of a deck: the parent changes `key` when `updatedAt` changes. */
  deck: Deck;
  size: Size;
  isOnScreen: boolean;
}

/** The cached image of the deck's first slide, or the slide itself if that image does not load. */
export function DeckThumbnail({ deck, size, isOnScreen }: Props): ReactElement {
  const thumbnailCache = useDeckListStore((state) => state.thumbnailCache);
  const [imageUri, setImageUri] = useState<string | null>(() => thumbnailCache.resolveUri(deck));

  return (
    <View aria-hidden style={[styles.frame, size]}>
      {imageUri ? (
        <Image
          testID="cached-thumbnail"
          source={{ uri: imageUri }}
          // The disk cache would retain a copy after the deck is deleted.
          cachePolicy="memory"
          onError={() => setImageUri(null)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <LiveThumbnail deck={deck} size={size} isOnScreen={isOnScreen} />
      )}
      <View style={styles.outline} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: radii.thumbnail,
    backgroundColor: colors.raisedSurface,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  outline: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.thumbnail,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
