import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Field, type FieldProps } from './field';
import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { createThemedStyles, layout, radius, spacing, typography, useColors } from './theme';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  icon?: IconSource;
  /** A unit, or a control at the end of the field. */
  suffix?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  icon,
  suffix,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} style={style}>
      <View style={[layout.row, styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon source={icon} color="textMuted" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[typography.body, styles.input]}
        />
        {typeof suffix === 'string' ? (
          <Text variant="caption" color="textMuted" style={styles.unit}>
            {suffix}
          </Text>
        ) : (
          suffix
        )}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.attention, boxShadow: `inset 0 0 0 1px ${colors.attention}` },
  // The box draws the focus indicator.
  input: { flex: 1, minWidth: 0, minHeight: 46, color: colors.text, outlineStyle: 'solid', outlineWidth: 0 },
  unit: { paddingRight: spacing.md },
}));
