import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;
const MIN_REGULAR_HEIGHT = 740;

/** Small phones, such as 320 × 568 points, where dense screens use a compact layout. */
export function useScreenSize(): { isNarrow: boolean; isShort: boolean } {
  const { width, height } = useWindowDimensions();
  return {
    isNarrow: width < MIN_REGULAR_WIDTH,
    isShort: height < MIN_REGULAR_HEIGHT,
  };
}
