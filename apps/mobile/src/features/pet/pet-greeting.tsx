import Sparkles from 'lucide-react-native/icons/sparkles';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/badge';
import { PET_MESSAGE_FIGURE_SIZE, PetMessage } from './pet-message';
import { usePetStore } from './pet-provider';
import { selectPetSpeech } from './pet-speech';

export const PetGreeting = observer(function PetGreeting(): ReactNode {
  const { t } = useTranslation();
  const store = usePetStore();
  if (!store.isLoaded) return <View style={styles.placeholder} />;
  return (
    <PetMessage {...selectPetSpeech(store, t)} hopTrigger={store.xp}>
      {store.celebration && (
        <Badge
          icon={Sparkles}
          label={t('pet.gainedXp', { xp: store.celebration.gainedXp })}
          background="surface"
          style={styles.badge}
        />
      )}
    </PetMessage>
  );
});

const styles = StyleSheet.create({
  placeholder: { height: PET_MESSAGE_FIGURE_SIZE },
  badge: { alignSelf: 'flex-start' },
});
