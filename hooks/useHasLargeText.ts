import { useWindowDimensions } from 'react-native';

/** The window's width divided by the font scale, under which a row has room for one column of text. */
const MIN_ROW_WIDTH = 270;

/** True where the system's text size requires rows to be laid out as columns. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_WIDTH;
}
