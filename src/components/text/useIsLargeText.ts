import { useWindowDimensions } from 'react-native';

const LARGE_TEXT_SCALE = 1.2;

/** Whether the phone's text size is so large that words need all the room there is. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_SCALE;
}
