import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';

import { PreviewApp } from './PreviewApp';

// BottomSheetTextInput calls this on blur, and react-native-web lacks it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

// A phone's multiline input grows with its text; a textarea does not.
document.head.insertAdjacentHTML('beforeend', '<style>textarea { field-sizing: content }</style>');

registerRootComponent(PreviewApp);
