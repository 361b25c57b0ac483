import { TextInput } from 'react-native';

/** BottomSheetTextInput calls `currentlyFocusedInput`, which react-native-web has under its former name. */
export function polyfillTextInputState() {
  TextInput.State.currentlyFocusedInput = () => TextInput.State.currentlyFocusedField();
}
