import type { FoodItem } from '@meal-logging/domain';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Zap from 'lucide-react-native/icons/zap';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../ui/chip';
import { layout } from '../../ui/theme';
import { BarcodeSheet } from '../barcode/barcode-sheet';
import type { Draft } from '../drafts/draft';
import { FoodSearch } from '../food-search/food-search';
import { QuickAddSheet } from '../food-search/quick-add-sheet';
import { RepeatSuggestions } from '../repeats/repeat-suggestions';

interface FoodFinderProps {
  draft: Draft;
  text: string;
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
  onAdded: (firstFood: FoodItem | undefined) => void;
}

/** Every way to add foods to a draft that is on Review. */
export const FoodFinder = observer(function FoodFinder({
  draft,
  onAdded,
  ...searchProps
}: FoodFinderProps): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'barcode' | 'quickAdd' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function addFoods(foods: FoodItem[]): void {
    draft.addFoods(foods);
    onAdded(foods[0]);
  }

  function addProduct(food: FoodItem): void {
    draft.addFoodAndRequestAmount(food);
    onAdded(food);
  }

  return (
    <FoodSearch {...searchProps} onAdd={addFoods}>
      {searchProps.text === '' && (
        <View style={layout.wrap}>
          <Chip icon={ScanBarcode} label={t('capture.barcode')} onPress={() => setOpenSheet('barcode')} />
          <Chip icon={Zap} label={t('quickAdd.title')} onPress={() => setOpenSheet('quickAdd')} />
        </View>
      )}
      <RepeatSuggestions slot={draft.meal.slot} query={searchProps.text} onSelect={addFoods} />
      {openSheet === 'barcode' && <BarcodeSheet onAdd={addProduct} onClose={closeSheet} />}
      {openSheet === 'quickAdd' && <QuickAddSheet onAdd={(food) => addFoods([food])} onClose={closeSheet} />}
    </FoodSearch>
  );
});
