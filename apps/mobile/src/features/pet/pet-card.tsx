import { XP_PER_LEVEL } from '@meal-logging/domain/pet';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { createThemedStyles, layout, radius, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { AnimatedPet } from './animated-pet';
import { usePetStore } from './pet-provider';
import { PetScenery } from './pet-scenery';
import { selectPetSpeech } from './pet-speech';

const TAP_REPLY_DURATION_MS = 2500;

export const PetCard = observer(function PetCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const store = usePetStore();
  const [tapCount, setTapCount] = useState(0);
  const [answeredTapCount, setAnsweredTapCount] = useState(0);
  const { line, expression } = selectPetSpeech(
    store,
    t,
    tapCount > answeredTapCount ? tapCount - 1 : undefined,
  );
  const levelXp = store.xp % XP_PER_LEVEL;

  useEffect(() => {
    const timer = setTimeout(() => setAnsweredTapCount(tapCount), TAP_REPLY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [tapCount]);

  const levelPanel = (
    <View style={styles.levelPanel}>
      <View style={layout.spread}>
        <Text variant="heading">{t('pet.level', { level: store.level })}</Text>
        <Text variant="caption" color="textMuted">
          {t('pet.levelProgress', { xp: levelXp, target: XP_PER_LEVEL })}
        </Text>
      </View>
      <ProgressBar progress={levelXp / XP_PER_LEVEL} />
    </View>
  );

  return (
    <View style={styles.card}>
      <View style={styles.speechArea}>
        <View aria-live="polite" style={styles.bubble}>
          <View style={styles.bubbleTail} />
          <Text align="center">{line}</Text>
        </View>
      </View>
      <PetScenery footer={levelPanel}>
        <Touchable aria-label={t('pet.tap')} onPress={() => setTapCount(tapCount + 1)}>
          <AnimatedPet
            size={180}
            expression={expression}
            accessories={store.accessories}
            hopTrigger={store.xp + tapCount}
          />
        </Touchable>
      </PetScenery>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.primaryContainer },
  // Fits two lines, so the pet stays under the finger when its line changes.
  speechArea: {
    minHeight: 84,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.lg,
    paddingBottom: spacing.xs,
  },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radius.tile,
    backgroundColor: colors.surface,
  },
  bubbleTail: {
    position: 'absolute',
    bottom: -5,
    alignSelf: 'center',
    width: 12,
    height: 12,
    borderRadius: 2,
    backgroundColor: colors.surface,
    transform: [{ rotate: '45deg' }],
  },
  levelPanel: {
    gap: spacing.xs,
    padding: spacing.md,
    paddingTop: spacing.sm,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
}));
