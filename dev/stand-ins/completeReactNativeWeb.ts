import { TextInput } from 'react-native';

/** Defines the React Native functions that the app's libraries call and react-native-web lacks. */
export function completeReactNativeWeb(): void {
  // Called by BottomSheetTextInput.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });
}
