import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_CAPSULE_HEIGHT = 62;
export const SCREEN_MARGIN = 16;

const MIN_TAB_CAPSULE_OFFSET = 12;
const MIN_ROW_LAYOUT_WIDTH = 270;

/** The distance from the bottom of the screen to the tab capsule. */
export function useTabCapsuleOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_TAB_CAPSULE_OFFSET);
}

/** The bottom padding that keeps a tab's content clear of the floating capsule. */
export function useTabContentInset(): number {
  return useTabCapsuleOffset() + TAB_CAPSULE_HEIGHT + 12;
}

/** True when the text is so large for the screen that side-by-side content must be stacked. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_LAYOUT_WIDTH;
}
