import { createFoodItem, type FoodEstimate, type FoodItem } from '@meal-logging/domain';
import Plus from 'lucide-react-native/icons/plus';
import Utensils from 'lucide-react-native/icons/utensils';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services-provider';
import { IconButton } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Sheet } from '../../ui/sheet';
import { EmptyState } from '../../ui/status-views';
import type { Draft } from '../drafts/draft';
import { DraftRoute } from '../drafts/draft-route';
import { LeaveConfirmation } from '../drafts/leave-confirmation';
import { usePhotoPicking } from '../drafts/use-photo-picking';
import { FoodSearch } from '../food-search/food-search';
import { MarkedPhotos } from '../meals/marked-photos';
import { useFoodSelection } from '../meals/use-food-selection';
import { FoodList } from './food-list';
import { MealOptions } from './meal-options';
import { MealTimeButton } from './meal-time-button';
import { PhotoActions } from './photo-actions';
import { ReviewFooter } from './review-footer';

function findLeastConfidentFood(foods: readonly FoodItem[]): FoodItem | undefined {
  return [...foods].sort((first, second) => (first.confidence ?? 1) - (second.confidence ?? 1))[0];
}

const Review = observer(function Review({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { meal } = draft;
  const selection = useFoodSelection(meal, findLeastConfidentFood(meal.foods));
  const picking = usePhotoPicking(draft);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [isMarkerTouched, setIsMarkerTouched] = useState(false);
  const addAction = { label: t('review.addFood'), icon: Plus, onPress: (): void => setIsSearchOpen(true) };

  function addFood(estimate: FoodEstimate, source: FoodItem['source']): void {
    const food = createFoodItem(createId(), estimate, source);
    draft.addFoods([food]);
    selection.selectFood(food);
    setIsSearchOpen(false);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          leading="cancel"
          title={<MealTimeButton draft={draft} />}
          trailing={<IconButton {...addAction} />}
        />
      }
      footer={<ReviewFooter draft={draft} isBusy={picking.isPending} onInvalidFood={selection.selectFood} />}
      isScrollEnabled={!isMarkerTouched}
    >
      <MarkedPhotos
        meal={meal}
        selection={selection}
        onMoveMarker={({ id }, position) => draft.updateFood(id, (food) => ({ ...food, ...position }))}
        onMarkerTouchChange={setIsMarkerTouched}
      />
      {meal.foods.length > 0 ? (
        <FoodList draft={draft} selection={selection} />
      ) : (
        <EmptyState
          icon={Utensils}
          title={t('review.emptyTitle')}
          message={t('review.emptyMessage')}
          action={{ ...addAction, label: t('review.addFirstFood'), variant: 'secondary' }}
        />
      )}
      <MealOptions draft={draft} />
      <PhotoActions draft={draft} picking={picking} visiblePhoto={selection.visiblePhoto} />
      {isSearchOpen && (
        <Sheet title={t('review.addFood')} isFullHeight onClose={() => setIsSearchOpen(false)}>
          <FoodSearch autoFocus onSelect={addFood} />
        </Sheet>
      )}
      <LeaveConfirmation draft={draft} />
    </Screen>
  );
});

export function ReviewScreen(): ReactNode {
  return <DraftRoute pathname="/review" Content={Review} />;
}
