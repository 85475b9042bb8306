import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SpringPressable } from '@/components/ui/SpringPressable';
import type { Size } from '@/scene/types';
import { colors, MAX_COMPACT_FONT_SCALE, radii, tones } from '@/theme';

interface Props {
  deckTitle: string;
  size: Size;
  onPress: () => void;
}

/** The button that a failed deck has instead of a thumbnail. */
export function RetryTile({ deckTitle, size, onPress }: Props): ReactElement {
  return (
    <SpringPressable
      aria-label={`Retry ${deckTitle}`}
      onPress={onPress}
      style={[styles.tile, size]}>
      <RefreshCw size={18} color={colors.icon} />
      <AppText variant="strongBody" color="icon" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        Retry
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radii.thumbnail,
    borderWidth: 1,
    borderColor: tones.info.border,
    backgroundColor: tones.info.fill,
  },
});
