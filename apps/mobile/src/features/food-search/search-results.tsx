import type { FoodItem } from '@meal-logging/domain';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { ConfirmDialog } from '../../ui/sheet';
import { useAsyncAction } from '../../ui/use-async-action';
import { usePortionLabel } from '../meals/use-portion-label';
import { useAccount } from '../session/session-context';
import { AddableRow } from './addable-row';
import type { CustomFood } from './custom-foods';
import type { FoodMatch } from './food-match';

function RemovalDialog({ food, onClose }: { food: CustomFood; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { records } = useAccount().repositories;
  const removal = useAsyncAction(() => records.remove('customFood', food.id).then(onClose));
  return (
    <ConfirmDialog
      title={t('foodSearch.customFood.removeTitle', { name: food.name })}
      message={t('foodSearch.customFood.removeMessage')}
      actions={[{ label: t('foodSearch.customFood.remove'), variant: 'attention', onPress: removal.run }]}
      onClose={onClose}
    >
      <ErrorBanner code={removal.errorCode} />
    </ConfirmDialog>
  );
}

interface SearchResultsProps {
  title?: string;
  results: readonly FoodMatch[];
  onSelect: (food: FoodItem) => void;
}

export function SearchResults({ title, results, onSelect }: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const formatPortion = usePortionLabel();
  const [foodToRemove, setFoodToRemove] = useState<CustomFood | null>(null);

  function formatDetail({ food, problem, customFood }: FoodMatch): string {
    if (problem) return t(`foodSearch.problems.${problem}`);
    const portion = formatPortion(food);
    return customFood ? t('foodSearch.customFood.detail', { portion }) : portion;
  }

  return (
    <Card isList title={title}>
      {results.map((match, index) => {
        const { food, problem, customFood } = match;
        return (
          <AddableRow
            key={index}
            title={food.name}
            detail={formatDetail(match)}
            kcal={problem ? null : food.kcal}
            onPress={() => onSelect(food)}
            secondaryAction={
              customFood && {
                icon: Trash,
                label: t('foodSearch.customFood.removeLabel', { name: food.name }),
                onPress: () => setFoodToRemove(customFood),
              }
            }
          />
        );
      })}
      {foodToRemove && <RemovalDialog food={foodToRemove} onClose={() => setFoodToRemove(null)} />}
    </Card>
  );
}
