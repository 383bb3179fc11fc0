import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { NumberField, type NumberFieldProps } from './number-field';
import { SegmentedControl, type SegmentedControlProps } from './segmented-control';
import { TextField, type TextFieldProps } from './text-field';

export interface FormFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** Shown when the field fails its schema. It states the whole rule. */
  errorMessage?: string;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  errorMessage,
  ...props
}: FormFieldProps<Values> & TextFieldProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      error={error && errorMessage}
    />
  );
}

export function FormNumberField<Values extends FieldValues>({
  control,
  name,
  errorMessage,
  ...props
}: FormFieldProps<Values> & Omit<NumberFieldProps, 'value' | 'onChangeValue'>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <NumberField
      {...props}
      ref={ref}
      value={value ?? NaN}
      onChangeValue={onChange}
      error={error && errorMessage}
    />
  );
}

export function FormSegmentedControl<Values extends FieldValues, Option extends string | number>({
  control,
  name,
  errorMessage,
  ...props
}: FormFieldProps<Values> & Omit<SegmentedControlProps<Option>, 'value' | 'onChange'>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <SegmentedControl
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error && errorMessage}
    />
  );
}
