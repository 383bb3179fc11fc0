import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { layout, radius, spacing, useColors, type ColorName } from './theme';

interface BadgeProps {
  label: string;
  icon?: IconSource;
  color?: ColorName;
  background?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function Badge({
  label,
  icon,
  color = 'primary',
  background = 'primaryContainer',
  style,
}: BadgeProps): ReactNode {
  return (
    <View style={[layout.row, styles.badge, { backgroundColor: useColors()[background] }, style]}>
      {icon && <Icon source={icon} color={color} size={14} />}
      <Text variant="footnote" color={color} style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.field,
  },
});
