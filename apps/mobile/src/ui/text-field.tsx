import { useId, useRef, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type FocusEvent, type TextInputProps } from 'react-native';
import { Field, type FieldProps } from './field';
import { Icon, type IconSource } from './icon';
import { useKeepInView } from './scroll-area';
import { getSelectOnFocusProps } from './select-on-focus';
import { Text, useFont } from './text';
import { useIsNarrowerThan } from './text-scaling';
import { createThemedStyles, layout, radius, spacing, useColors } from './theme';

/** In a narrower window a placeholder would be cut off, so the shorter label replaces it. */
const MIN_PLACEHOLDER_WINDOW_WIDTH = 340;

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
  placeholder,
  selectTextOnFocus,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const { fontStyle, maxFontSizeMultiplier } = useFont('body');
  const isNarrow = useIsNarrowerThan(MIN_PLACEHOLDER_WINDOW_WIDTH);
  const messageId = useId();
  const boxRef = useRef<View>(null);
  useKeepInView(boxRef, isFocused);
  const message = error || hint;

  function handleFocus(event: FocusEvent): void {
    setIsFocused(true);
    inputProps.onFocus?.(event);
  }

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      messageId={messageId}
      style={style}
    >
      <View
        ref={boxRef}
        style={[layout.row, styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}
      >
        {icon && <Icon source={icon} color="textMuted" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={message && messageId}
          accessibilityHint={message}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          placeholder={placeholder && isNarrow ? label : placeholder}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          {...inputProps}
          {...(selectTextOnFocus ? getSelectOnFocusProps(handleFocus) : { onFocus: handleFocus })}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[fontStyle, styles.input, !suffix && styles.lastPart]}
        />
        {typeof suffix === 'string' ? (
          <Text variant="caption" color="textMuted" style={styles.lastPart}>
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
  lastPart: { marginRight: spacing.md },
}));
