import { useWindowDimensions } from 'react-native';

const MIN_TALL_SCREEN_HEIGHT = 780;

/** Returns whether a sheet with two columns of previews would cover the large slide. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_TALL_SCREEN_HEIGHT;
}
