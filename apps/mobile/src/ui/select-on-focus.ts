import type { TextInputProps } from 'react-native';

/** Returns the props that select a field's text when it gets the focus, and then call `onFocus`. */
export function getSelectOnFocusProps(onFocus: TextInputProps['onFocus']): TextInputProps {
  return { selectTextOnFocus: true, onFocus };
}
