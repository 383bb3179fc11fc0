import type { ReactNode } from 'react';
import { Icon, type IconSource } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createThemedStyles, layout, radius, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface SourceTileProps {
  icon: IconSource;
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

export function SourceTile({ icon, label, isDisabled, onPress }: SourceTileProps): ReactNode {
  return (
    <Touchable disabled={isDisabled} onPress={onPress} style={[layout.center, useStyles().tile]}>
      <Icon source={icon} color="primary" size={24} />
      <Text variant="captionBold">{label}</Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flex: 1,
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.tile,
    backgroundColor: colors.surface,
  },
}));
