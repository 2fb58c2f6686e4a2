import './preview.css';

import { Dimensions, TextInput } from 'react-native';

/** Supplies what the app expects of a phone and react-native-web lacks. */
export function emulatePhone(fontScale: number): void {
  // Text sizes are in rem, so the root font size acts as the system's text size.
  document.documentElement.style.fontSize = `${fontScale * 100}%`;
  const applyFontScale = (): void => void Object.assign(Dimensions.get('window'), { fontScale });
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);

  // BottomSheetTextInput calls this on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
}
