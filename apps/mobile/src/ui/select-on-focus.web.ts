import type { TextInputProps } from 'react-native';

/** The `selectTextOnFocus` of react-native-web selects after a timer, so it can select a typed character. */
export function getSelectOnFocusProps(onFocus: TextInputProps['onFocus']): TextInputProps {
  return {
    onFocus(event) {
      const input = event.target as unknown as HTMLInputElement;
      const initialValue = input.value;
      input.select();
      // A tap or a click places the caret after the focus event.
      setTimeout(() => {
        if (document.activeElement === input && input.value === initialValue) input.select();
      });
      onFocus?.(event);
    },
  };
}
