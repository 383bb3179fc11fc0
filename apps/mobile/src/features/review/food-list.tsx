import MapPin from 'lucide-react-native/icons/map-pin';
import { observer } from 'mobx-react-lite';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Divider } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { ScrollTarget } from '../../ui/scroll-area';
import { layout } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { Draft } from '../drafts/draft';
import { FoodSummary } from '../meals/food-summary';
import type { FoodSelection } from '../meals/use-food-selection';
import { FoodEditor } from './food-editor';

interface FoodListProps {
  draft: Draft;
  selection: FoodSelection;
}

export const FoodList = observer(function FoodList({ draft, selection }: FoodListProps): ReactNode {
  const { t } = useTranslation();
  const { selectedFoodId, visiblePhoto, selectFood } = selection;
  return (
    <Card isList>
      {draft.meal.foods.map((food, index) => {
        const isSelected = food.id === selectedFoodId;
        return (
          <Fragment key={food.id}>
            {index > 0 && <Divider />}
            <Touchable aria-expanded={isSelected} onPress={() => selectFood(isSelected ? undefined : food)}>
              <FoodSummary food={food} number={index + 1} isSelected={isSelected} />
            </Touchable>
            {isSelected && (
              <ScrollTarget>
                <FoodEditor draft={draft} food={food} />
                {visiblePhoto && food.photoId !== visiblePhoto.id && (
                  <View style={layout.wrap}>
                    <Chip
                      icon={MapPin}
                      label={t('review.placeMarker')}
                      onPress={() =>
                        draft.updateFood(food.id, (item) => ({
                          ...item,
                          photoId: visiblePhoto.id,
                          markerX: 0.5,
                          markerY: 0.5,
                        }))
                      }
                    />
                  </View>
                )}
              </ScrollTarget>
            )}
          </Fragment>
        );
      })}
    </Card>
  );
});
