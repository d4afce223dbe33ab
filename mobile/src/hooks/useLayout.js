import { useWindowDimensions } from 'react-native';
import { SIZES } from '../theme/index.js';

const ROOM_FOR_LONG_WORDS = 280;

/** How much room there is. Large text counts as a narrower window, so that layouts give way. */
export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  const textScale = Math.max(fontScale, 1);
  const isDrawerOpen = width / textScale >= SIZES.wideWindow;
  const room = width / textScale - (isDrawerOpen ? SIZES.drawerWidth : 0);
  return { isDrawerOpen, textScale, room, isCramped: room < ROOM_FOR_LONG_WORDS };
}
