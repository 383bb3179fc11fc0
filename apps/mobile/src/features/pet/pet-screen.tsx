import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { TabHeader } from '../../ui/screen-header';
import { LoadingState } from '../../ui/status-views';
import { AccessoryGrid } from './accessory-grid';
import { MissionList } from './mission-list';
import { PetCard } from './pet-card';
import { usePetStore } from './pet-provider';

export const PetScreen = observer(function PetScreen(): ReactNode {
  const { t } = useTranslation();
  const store = usePetStore();
  const shareButton = (
    <IconButton icon={Share} label={t('share.title')} onPress={() => router.navigate('/share')} />
  );
  return (
    <Screen isTab header={<TabHeader title={t('pet.name')} trailing={shareButton} />}>
      {store.isLoaded ? (
        <>
          <PetCard />
          <MissionList missions={store.missions} />
          <AccessoryGrid />
        </>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
});
