import type { TextStyle } from 'react-native';

/** Makes a multi-line input as tall as its text, which on a phone it already is. */
export const growsWithText: TextStyle = {};
