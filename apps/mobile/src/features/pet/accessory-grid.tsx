import { ACCESSORIES, type Accessory } from '@meal-logging/domain/pet';
import Lock from 'lucide-react-native/icons/lock';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorBanner } from '../../ui/banner';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { useIsNarrowerThan } from '../../ui/text-scaling';
import { createThemedStyles, layout, radius, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useAsyncAction } from '../../ui/use-async-action';
import { PetFigure } from './pet-figure';
import { usePetStore } from './pet-provider';

/** The window width, at the default text size, that four tiles need. */
const FOUR_COLUMN_MIN_WIDTH = 320;

interface AccessoryTileProps {
  accessory: Accessory;
  status: 'locked' | 'available' | 'worn';
  onToggle: () => void;
}

function AccessoryTile({ accessory, status, onToggle }: AccessoryTileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const tileStyle = [styles.tile, useIsNarrowerThan(FOUR_COLUMN_MIN_WIDTH) && styles.wideTile];
  const isLocked = status === 'locked';
  const name = t(`pet.accessories.names.${accessory.id}`);
  const content = (
    <>
      <View style={isLocked && styles.lockedFigure}>
        <PetFigure size={48} accessories={[accessory.id]} />
      </View>
      <Text variant="captionBold" align="center" style={styles.label}>
        {name}
      </Text>
      <Text
        variant="footnote"
        color={status === 'worn' ? 'primary' : 'textMuted'}
        align="center"
        style={styles.label}
      >
        {isLocked ? t('pet.level', { level: accessory.level }) : t(`pet.accessories.${status}`)}
      </Text>
    </>
  );

  return isLocked ? (
    <View
      accessible
      role="img"
      aria-label={t('pet.accessories.locked', { name, level: accessory.level })}
      style={tileStyle}
    >
      {content}
      <View style={styles.lock}>
        <Icon source={Lock} color="textMuted" size={14} />
      </View>
    </View>
  ) : (
    <Touchable
      role="checkbox"
      aria-label={name}
      aria-checked={status === 'worn'}
      onPress={onToggle}
      style={[tileStyle, status === 'worn' && styles.wornTile]}
    >
      {content}
    </Touchable>
  );
}

export const AccessoryGrid = observer(function AccessoryGrid(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const store = usePetStore();
  const toggle = useAsyncAction((accessory: Accessory) => store.toggleAccessory(accessory));

  function getStatus({ id, level }: Accessory): AccessoryTileProps['status'] {
    if (level > store.level) return 'locked';
    return store.accessories.includes(id) ? 'worn' : 'available';
  }

  return (
    <View style={layout.stack}>
      <ErrorBanner code={toggle.errorCode} />
      <View role="group" aria-label={t('pet.accessories.title')} style={styles.grid}>
        {ACCESSORIES.map((accessory) => (
          <AccessoryTile
            key={accessory.id}
            accessory={accessory}
            status={getStatus(accessory)}
            onToggle={() => toggle.run(accessory)}
          />
        ))}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '21%',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radius.tile,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  wideTile: { flexBasis: '45%' },
  wornTile: { borderColor: colors.primary },
  label: { alignSelf: 'stretch' },
  lockedFigure: { opacity: 0.4 },
  lock: { position: 'absolute', top: 6, right: 6 },
}));
