import { useState, type ReactNode } from 'react';
import { useFormatter } from '../i18n/use-formatter';
import { TextField, type TextFieldProps } from './text-field';

export interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChangeText'> {
  /** NaN stands for empty or unparsable text. */
  value: number;
  onChangeValue: (value: number, text: string) => void;
  fractionDigits?: number;
}

/** Allows for the floating-point error of a unit conversion by the parent. */
function isSameValue(first: number, second: number): boolean {
  return Object.is(first, second) || Math.abs(first - second) < 1e-6;
}

/** Shows the text as typed for as long as it means `value`, so `1.` is never reformatted under the cursor. */
export function NumberField({
  value,
  onChangeValue,
  fractionDigits = 1,
  ...props
}: NumberFieldProps): ReactNode {
  const formatter = useFormatter();
  const [typedText, setTypedText] = useState<string | null>(null);
  const isTypedTextCurrent = typedText !== null && isSameValue(formatter.parseNumber(typedText), value);
  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      {...props}
      value={isTypedTextCurrent ? typedText : formatter.formatInput(value, fractionDigits)}
      onChangeText={(text) => {
        setTypedText(text);
        onChangeValue(formatter.parseNumber(text), text);
      }}
    />
  );
}
