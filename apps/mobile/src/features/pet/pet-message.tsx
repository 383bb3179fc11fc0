import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/text';
import { createThemedStyles, layout, radius, spacing } from '../../ui/theme';
import { AnimatedPet } from './animated-pet';
import { usePetStore } from './pet-provider';
import type { PetSpeech } from './pet-speech';

export const PET_MESSAGE_FIGURE_SIZE = 72;

interface PetMessageProps extends PetSpeech {
  hopTrigger?: number;
  /** Shown below the line. */
  children?: ReactNode;
}

/** The pet beside a speech bubble. */
export const PetMessage = observer(function PetMessage({
  line,
  children,
  ...petProps
}: PetMessageProps): ReactNode {
  const styles = useStyles();
  const { accessories } = usePetStore();
  return (
    <View style={layout.row}>
      <AnimatedPet {...petProps} size={PET_MESSAGE_FIGURE_SIZE} accessories={accessories} />
      <View aria-live="polite" style={styles.bubble}>
        <Text>{line}</Text>
        {children}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    flex: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.tile,
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.primaryContainer,
  },
}));
