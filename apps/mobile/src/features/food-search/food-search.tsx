import { MAX_NOTE_LENGTH, type FoodItem } from '@meal-logging/domain';
import { useLocales } from 'expo-localization';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useServices } from '../../services/services-provider';
import { Banner } from '../../ui/banner';
import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { LoadingState } from '../../ui/status-views';
import { TextField } from '../../ui/text-field';
import { interpretSearchText, searchSingleFood } from './interpret-search-text';
import { ManualFoodSheet } from './manual-food-sheet';
import { SearchResults } from './search-results';
import { TypedMealPreview } from './typed-meal-preview';
import { useSearchIndex } from './use-food-index';
import { useTypedMeal } from './use-typed-meal';

const MAX_QUERY_WORD_COUNT = 3;

/** A short query is quicker to type again than a confirmation is to answer. */
export function needsDiscardConfirmation(searchText: string): boolean {
  return searchText.trim().split(/[\s,]+/).length > MAX_QUERY_WORD_COUNT;
}

interface FoodSearchProps {
  text: string;
  onChangeText: (text: string) => void;
  onAdd: (foods: FoodItem[]) => void;
  /** Turns typed meals off. */
  isSingleFood?: boolean;
  autoFocus?: boolean;
  /** Called at a tap on the field and at each keystroke, but not when the Tab key passes through it. */
  onSearchStart?: () => void;
  /** Shown between the field and the results. */
  children?: ReactNode;
}

/** One box for a food's name, a name with an amount, or a whole meal. */
export function FoodSearch({
  text,
  onChangeText,
  onAdd,
  isSingleFood,
  autoFocus,
  onSearchStart,
  children,
}: FoodSearchProps): ReactNode {
  const { t } = useTranslation();
  const { createId } = useServices();
  const decimalSeparator = useLocales()[0].decimalSeparator ?? '.';
  const { searchIndex, hasFailed } = useSearchIndex();
  const [isManualEntryOpen, setIsManualEntryOpen] = useState(false);
  const isTooLong = text.length > MAX_NOTE_LENGTH;
  const isSearchable = text.trim() !== '' && !isTooLong;
  const interpretation = useMemo(() => {
    const interpretText = isSingleFood ? searchSingleFood : interpretSearchText;
    return searchIndex && isSearchable ? interpretText(text, searchIndex, decimalSeparator) : undefined;
  }, [searchIndex, text, isSearchable, isSingleFood, decimalSeparator]);
  const { query = '', parts = [], results = [] } = interpretation ?? {};
  const typedMeal = useTypedMeal(parts);
  const isMeal = parts.length > 0;
  const hasNoMatch = interpretation && !isMeal && results.length === 0;

  function addFoods(foods: FoodItem[]): void {
    onAdd(foods.map((food) => ({ ...food, id: createId() })));
  }

  function submitText(): void {
    if (typedMeal.canAdd) addFoods(typedMeal.foods);
    else if (!isMeal && results[0]?.problem === null) addFoods([results[0].food]);
  }

  return (
    <>
      <TextField
        {...Platform.select<object>({ web: { onClick: onSearchStart }, default: { onFocus: onSearchStart } })}
        autoFocus={autoFocus}
        label={t('foodSearch.label')}
        isLabelHidden
        icon={Search}
        placeholder={t(isSingleFood ? 'foodSearch.singleFoodPlaceholder' : 'foodSearch.placeholder')}
        autoCorrect={false}
        enterKeyHint="done"
        value={text}
        onChangeText={(nextText) => {
          onSearchStart?.();
          onChangeText(nextText);
        }}
        onSubmitEditing={submitText}
        error={
          isTooLong ? t('foodSearch.tooLong', { limit: MAX_NOTE_LENGTH, length: text.length }) : undefined
        }
        suffix={
          text !== '' && (
            <IconButton
              variant="muted"
              icon={X}
              label={t('foodSearch.clear')}
              onPress={() => onChangeText('')}
            />
          )
        }
      />
      {hasFailed && <Banner tone="attention" message={t('foodSearch.unavailable')} />}
      {children}
      {isSearchable && !searchIndex && <LoadingState />}
      {isMeal && <TypedMealPreview typedMeal={typedMeal} onAdd={submitText} />}
      {results.length > 0 && (
        <SearchResults
          title={isMeal ? t('typedMeal.asOneFood') : undefined}
          results={results}
          onSelect={(food) => addFoods([food])}
        />
      )}
      {!isMeal && (
        <Card isList title={hasNoMatch ? t('foodSearch.noMatch', { query }) : undefined}>
          <ListRow
            icon={PencilLine}
            title={t('foodSearch.enterByHand')}
            tone="primary"
            onPress={() => setIsManualEntryOpen(true)}
          />
        </Card>
      )}
      {isManualEntryOpen && (
        <ManualFoodSheet
          initialValues={{ name: query }}
          onClose={() => setIsManualEntryOpen(false)}
          onAdd={(food) => {
            setIsManualEntryOpen(false);
            onAdd([food]);
          }}
        />
      )}
    </>
  );
}
