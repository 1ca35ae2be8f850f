import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Platform, TextInput } from 'react-native';

/** The `Input` of a TextField in a Sheet. On blur, the library's calls a function that react-native-web lacks. */
export const SheetTextInput = Platform.OS === 'web' ? TextInput : BottomSheetTextInput;
