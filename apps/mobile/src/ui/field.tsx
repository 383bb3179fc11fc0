import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './text';
import { layout } from './theme';

export interface FieldProps {
  label: string;
  /** `label` stays the accessible name of the control. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label, hint and error around a control. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View style={[layout.tightStack, style]}>
      {!isLabelHidden && (
        <Text variant="captionBold" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text variant="captionBold" color="attention" role="alert">
          {error}
        </Text>
      ) : (
        hint !== undefined && (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}
