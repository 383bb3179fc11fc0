import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Icon, type IconSource } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createThemedStyles, layout, radius, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

/** Four tiles fit a screen of 320 points. Larger text wraps them into two rows. */
const MIN_TILE_WIDTH = 66;

interface SourceTileProps {
  icon: IconSource;
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

export function SourceTile({ icon, label, isDisabled, onPress }: SourceTileProps): ReactNode {
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Touchable
      disabled={isDisabled}
      onPress={onPress}
      style={[layout.center, useStyles().tile, { flexBasis }]}
    >
      <Icon source={icon} color="primary" size={24} />
      <Text variant="captionBold" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.tile,
    backgroundColor: colors.surface,
  },
}));
