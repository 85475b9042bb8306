import { useWindowDimensions } from 'react-native';

import { MAX_SCREEN_WIDTH, SCREEN_MARGIN } from '@/theme';

/** Returns the width between the screen margins. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_SCREEN_WIDTH) - 2 * SCREEN_MARGIN;
}
