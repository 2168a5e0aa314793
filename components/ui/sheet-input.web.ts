// The sheet's own input throws on blur in a browser, and there is no keyboard to make room for.
export { TextInput as SheetInput } from 'react-native';
