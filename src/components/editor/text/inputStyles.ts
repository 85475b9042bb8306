import { StyleSheet } from 'react-native';

export const inputStyles = StyleSheet.create({
  /** The surrounding border is the focus indicator. iOS adds a top padding unless it is set. */
  input: {
    padding: 0,
    paddingTop: 0,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  /** Unlike `display` or `pointerEvents`, this leaves an input able to keep or take focus. */
  offScreen: { position: 'absolute', top: 0, left: -10_000, opacity: 0 },
});
