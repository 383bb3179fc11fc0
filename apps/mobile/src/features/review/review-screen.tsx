import type { FoodItem } from '@meal-logging/domain';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { useDocumentTitle } from '../../ui/use-document-title';
import type { Draft } from '../drafts/draft';
import { DraftRoute } from '../drafts/draft-route';
import { FormSheet } from '../drafts/form-sheet';
import { LeaveConfirmation } from '../drafts/leave-confirmation';
import { usePhotoPicking } from '../drafts/use-photo-picking';
import { needsDiscardConfirmation } from '../food-search/food-search';
import { MarkedPhotos } from '../meals/marked-photos';
import { useFoodSelection } from '../meals/use-food-selection';
import { FoodFinder } from './food-finder';
import { FoodList } from './food-list';
import { MealOptions } from './meal-options';
import { MealTimeButton } from './meal-time-button';
import { PhotoActions } from './photo-actions';
import { ReviewFooter } from './review-footer';

/** Review opens on the food that most needs a look: a scanned product, or else the least confident one. */
function findInitialFood({ meal: { foods }, amountRequestFoodId }: Draft): FoodItem | undefined {
  return (
    foods.find(({ id }) => id === amountRequestFoodId) ??
    [...foods].sort((first, second) => (first.confidence ?? 1) - (second.confidence ?? 1))[0]
  );
}

const Review = observer(function Review({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const { meal } = draft;
  const selection = useFoodSelection(meal, findInitialFood(draft));
  const picking = usePhotoPicking(draft);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [isMarkerTouched, setIsMarkerTouched] = useState(false);
  const [searchText, setSearchText] = useState('');
  useDocumentTitle(t('review.title'));
  const hasTypedText = needsDiscardConfirmation(searchText);
  const isEmpty = meal.foods.length === 0;
  const finderProps = { draft, text: searchText, onChangeText: setSearchText, onAdded: showAddedFood };

  function closeSearch(): void {
    setIsSearchOpen(false);
    setSearchText('');
  }

  function showAddedFood(food: FoodItem | undefined): void {
    selection.selectFood(food);
    closeSearch();
  }

  return (
    <Screen
      header={
        <ScreenHeader
          leading="cancel"
          title={<MealTimeButton draft={draft} />}
          trailing={
            <IconButton icon={Plus} label={t('review.addFood')} onPress={() => setIsSearchOpen(true)} />
          }
        />
      }
      footer={<ReviewFooter draft={draft} isBusy={picking.isPending} onInvalidFood={selection.selectFood} />}
      isScrollEnabled={!isMarkerTouched}
    >
      {/* Search results need the photo's space while the keyboard is open. */}
      {(!isEmpty || searchText === '') && (
        <MarkedPhotos
          meal={meal}
          selection={selection}
          onMoveMarker={({ id }, position) => draft.updateFood(id, (food) => ({ ...food, ...position }))}
          onMarkerTouchChange={setIsMarkerTouched}
        />
      )}
      {!isEmpty && <FoodList draft={draft} selection={selection} />}
      <MealOptions draft={draft} />
      {isEmpty && !isSearchOpen && (
        <>
          <Text variant="heading" headingLevel={2}>
            {t('review.emptyTitle')}
          </Text>
          <FoodFinder {...finderProps} />
        </>
      )}
      <PhotoActions draft={draft} picking={picking} visiblePhoto={selection.visiblePhoto} />
      {isSearchOpen && (
        <FormSheet title={t('review.addFood')} isFullHeight isDirty={hasTypedText} onClose={closeSearch}>
          <FoodFinder {...finderProps} autoFocus />
        </FormSheet>
      )}
      <LeaveConfirmation draft={draft} hasTypedText={hasTypedText} />
    </Screen>
  );
});

export function ReviewScreen(): ReactNode {
  return <DraftRoute pathname="/review" Content={Review} />;
}
