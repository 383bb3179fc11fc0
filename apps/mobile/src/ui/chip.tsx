import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { createThemedStyles, layout, radius, spacing } from './theme';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconSource;
  /** Shows only the icon; `label` stays the accessible name. */
  isLabelHidden?: boolean;
  /** Makes the chip a checkbox. */
  isChecked?: boolean;
}

export function Chip({ label, onPress, icon, isLabelHidden, isChecked }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isChecked ? 'onPrimary' : 'primary';
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      aria-label={label}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[layout.row, styles.chip, isChecked && styles.checked]}>
        {icon && <Icon source={icon} color={color} size={16} />}
        {!isLabelHidden && (
          <Text variant="captionBold" color={color} style={layout.shrink}>
            {label}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { justifyContent: 'center', maxWidth: '100%', borderRadius: radius.tile },
  chip: {
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 34,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.tile,
    backgroundColor: colors.primaryContainer,
  },
  checked: { backgroundColor: colors.primary },
}));
