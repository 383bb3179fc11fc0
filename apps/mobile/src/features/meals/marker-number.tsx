import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/text';
import { createThemedStyles, layout, maxTextScale, radius } from '../../ui/theme';

interface MarkerNumberProps {
  number: number;
  isSelected: boolean;
  isOnPhoto?: boolean;
}

export function MarkerNumber({ number, isSelected, isOnPhoto }: MarkerNumberProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[layout.center, styles.circle, isSelected && styles.selected, isOnPhoto && styles.onPhoto]}>
      <Text
        variant="captionBold"
        color={isSelected ? 'onPrimary' : 'primary'}
        maxScale={maxTextScale.graphic}
        selectable={false}
      >
        {number}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    minWidth: 30,
    minHeight: 30,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
  selected: { backgroundColor: colors.primary },
  onPhoto: {
    minWidth: 36,
    minHeight: 36,
    borderWidth: 2,
    borderColor: 'white',
    boxShadow: `0 1px 6px ${colors.scrim}`,
  },
}));
