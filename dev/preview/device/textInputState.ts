// Adds the function that BottomSheetTextInput calls and react-native-web lacks.

import { TextInput } from 'react-native';

Object.assign(TextInput.State, {
  currentlyFocusedInput: () =>
    document.querySelector(':is(input, textarea):focus'),
});
