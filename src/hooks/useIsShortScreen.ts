import { useWindowDimensions } from 'react-native';

const MIN_TALL_SCREEN_HEIGHT = 780;

/** Returns whether the window is so short that previews and fields need their compact size. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_TALL_SCREEN_HEIGHT;
}
