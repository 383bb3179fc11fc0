import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './text';
import { fonts, maxTextScale } from './theme';

type AxisLabelProps = ComponentProps<typeof Text> & { isEmphasized?: boolean };

/** Text inside a chart. Its scaling is capped, because the plot around it has a fixed size. */
export function AxisLabel({ isEmphasized, style, ...props }: AxisLabelProps): ReactNode {
  return (
    <Text
      variant="footnote"
      color={isEmphasized ? 'primary' : 'textMuted'}
      maxScale={maxTextScale.graphic}
      {...props}
      style={[isEmphasized ? styles.emphasized : styles.regular, style]}
    />
  );
}

const styles = StyleSheet.create({
  regular: { fontFamily: fonts.medium },
  emphasized: { fontFamily: fonts.extraBold },
});
