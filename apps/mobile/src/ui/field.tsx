import { Children, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './text';
import { layout, useIsLargeText } from './theme';
import { useAnnouncement } from './use-announcement';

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
  messageId,
  children,
}: FieldProps & { messageId?: string; children: ReactNode }): ReactNode {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={[layout.tightStack, style]}>
      {!isLabelHidden && (
        <Text variant="captionBold" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text id={messageId} variant="captionBold" color="attention" role="alert">
          {error}
        </Text>
      ) : (
        hint !== undefined && (
          <Text id={messageId} variant="caption" color="textMuted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

/** Fields of equal width side by side, or one below the other when the text is large. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? layout.stack : layout.topRow}>
      {Children.map(children, (child) => (
        <View style={!isLargeText && layout.fill}>{child}</View>
      ))}
    </View>
  );
}
