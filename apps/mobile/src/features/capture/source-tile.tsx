import type { ReactNode } from 'react';
import { Icon, type IconSource } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createThemedStyles, layout, radius, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

/** Four equal tiles fit a screen of 320 points. Larger text widens them, and they wrap. */
const MIN_LABEL_WIDTH = 66;

interface SourceTileProps {
  icon: IconSource;
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

export function SourceTile({ icon, label, isDisabled, onPress }: SourceTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable disabled={isDisabled} onPress={onPress} style={[layout.center, styles.tile]}>
      <Icon source={icon} color="primary" size={24} />
      <Text variant="captionBold" align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  label: { minWidth: MIN_LABEL_WIDTH },
  tile: {
    flexGrow: 1,
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.tile,
    backgroundColor: colors.surface,
  },
}));
