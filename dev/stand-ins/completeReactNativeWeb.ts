import { AccessibilityInfo, TextInput } from 'react-native';

/** Defines the React Native functions that the app's libraries call and react-native-web lacks. */
export function completeReactNativeWeb(): void {
  // react-native-web cannot detect a screen reader and always reports one.
  AccessibilityInfo.isScreenReaderEnabled = () => Promise.resolve(false);

  // Called by BottomSheetTextInput.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });
}
