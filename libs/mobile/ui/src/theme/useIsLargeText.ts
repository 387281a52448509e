import { useWindowDimensions } from 'react-native';

/** The width, in points at the default text size, that side-by-side text needs. */
const MIN_SIDE_BY_SIDE_WIDTH = 290;

/** True when the system's text size is so large that side-by-side text should stack. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}
