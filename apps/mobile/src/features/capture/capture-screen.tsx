import type { FoodItem } from '@meal-logging/domain';
import { excludePortions } from '@meal-logging/domain/repeats';
import Camera from 'lucide-react-native/icons/camera';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { ErrorBanner } from '../../ui/banner';
import { Button, IconButton } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { useForegroundEffect } from '../../ui/use-foreground-effect';
import { AnalysisFooter } from '../analysis/analysis-footer';
import type { Draft } from '../drafts/draft';
import { DraftRoute } from '../drafts/draft-route';
import { LeaveConfirmation } from '../drafts/leave-confirmation';
import { usePhotoPicking } from '../drafts/use-photo-picking';
import { FoodSearch, needsDiscardConfirmation } from '../food-search/food-search';
import { RepeatSuggestions } from '../repeats/repeat-suggestions';
import { useToday } from '../session/use-today';
import { CaptureSources } from './capture-sources';
import { SelectionFooter } from './selection-footer';

const Capture = observer(function Capture({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const picking = usePhotoPicking(draft);
  const [searchText, setSearchText] = useState('');
  // The search box then moves to the top, so that its results fit above the keyboard.
  const [isSearching, setIsSearching] = useState(false);
  const { meal, status } = draft.state;
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  useForegroundEffect(() => draft.resetTimeIfEmpty(new Date()));

  function endSearch(): void {
    Keyboard.dismiss();
    setIsSearching(false);
  }

  /** A second tap can arrive before Review has replaced this screen. */
  function addFoods(foods: FoodItem[]): void {
    if (draft.state.status !== 'review') draft.addFoods(foods);
  }

  function toggleFoods(foods: FoodItem[]): void {
    const currentFoods = draft.meal.foods;
    const missingFoods = excludePortions(foods, currentFoods);
    draft.updateMeal({
      foods:
        missingFoods.length > 0 ? [...currentFoods, ...missingFoods] : excludePortions(currentFoods, foods),
    });
  }

  function renderFooter(): ReactNode {
    if (meal.foods.length > 0 && (meal.photos.length === 0 || isSearching)) {
      return <SelectionFooter draft={draft} isBusy={picking.isPending} />;
    }
    if (isSearching) return null;
    return (
      <>
        <ErrorBanner code={draft.storageErrorCode} />
        <AnalysisFooter draft={draft} isDisabled={picking.isPending} />
        {meal.foods.length > 0 && status === 'draft' && (
          <Button variant="plain" label={t('capture.skipAnalysis')} onPress={() => draft.addFoods([])} />
        )}
      </>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={
            meal.localDate === today
              ? t('capture.title')
              : `${t('capture.title')} · ${formatRelativeDate(meal.localDate, today)}`
          }
          leading="close"
          trailing={
            isSearching && <IconButton icon={Camera} label={t('capture.endSearch')} onPress={endSearch} />
          }
        />
      }
      footer={renderFooter()}
    >
      {!isSearching && <CaptureSources draft={draft} picking={picking} />}
      {status !== 'analyzing' && (
        <FoodSearch
          text={searchText}
          onChangeText={setSearchText}
          onSearchStart={() => setIsSearching(true)}
          onAdd={addFoods}
        >
          <RepeatSuggestions
            slot={meal.slot}
            query={searchText}
            checkedFoods={meal.foods}
            onSelect={toggleFoods}
          />
        </FoodSearch>
      )}
      <LeaveConfirmation draft={draft} hasTypedText={needsDiscardConfirmation(searchText)} />
    </Screen>
  );
});

export function CaptureScreen(): ReactNode {
  return <DraftRoute pathname="/capture" Content={Capture} />;
}
