import { useWindowDimensions } from "react-native";

/** In dp at the default text size. */
const MIN_SIDE_BY_SIDE_WIDTH = 270;

/** True when text is so large that a row's parts need a line each. */
export function useStackedLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}
