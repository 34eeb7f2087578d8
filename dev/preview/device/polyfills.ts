// Adds the React Native functions that react-native-web lacks.

import { Appearance, TextInput } from 'react-native';
import { overrideColorScheme } from './colorScheme';

Appearance.setColorScheme = scheme =>
  overrideColorScheme(scheme === 'unspecified' ? null : scheme);

// BottomSheetTextInput calls this.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () =>
    document.querySelector(':is(input, textarea):focus'),
});
