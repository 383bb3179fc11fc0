import type { FoodEstimate, FoodItem } from '@meal-logging/domain';
import { convertRowToEstimate } from '@meal-logging/foods';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { KcalFigure } from '../../ui/nutrients';
import { LoadingState } from '../../ui/status-views';
import { TextField } from '../../ui/text-field';
import { usePortionLabel } from '../meals/use-portion-label';
import { ManualFoodSheet } from './manual-food-sheet';
import { useFoodIndex } from './use-food-index';

const RESULT_LIMIT = 12;

interface FoodSearchProps {
  autoFocus?: boolean;
  onSelect: (estimate: FoodEstimate, source: FoodItem['source']) => void;
}

export function FoodSearch({ autoFocus, onSelect }: FoodSearchProps): ReactNode {
  const { t } = useTranslation();
  const formatPortion = usePortionLabel();
  const { foodIndex, hasFailed } = useFoodIndex();
  const [text, setText] = useState('');
  const [isManualEntryOpen, setIsManualEntryOpen] = useState(false);
  const query = text.trim();
  const results = useMemo(
    () => foodIndex?.search(query, RESULT_LIMIT).map((row) => convertRowToEstimate(row)),
    [foodIndex, query],
  );

  return (
    <>
      <TextField
        label={t('foodSearch.label')}
        isLabelHidden
        icon={Search}
        placeholder={t('foodSearch.placeholder')}
        autoFocus={autoFocus}
        autoCorrect={false}
        enterKeyHint="done"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => results?.[0] && onSelect(results[0], 'lookup')}
      />
      {hasFailed && <Banner tone="attention" message={t('foodSearch.unavailable')} />}
      {query !== '' && !results && !hasFailed && <LoadingState />}
      <Card
        isList
        title={query !== '' && results?.length === 0 ? t('foodSearch.noMatch', { query }) : undefined}
      >
        {results?.map((estimate, index) => (
          <ListRow
            key={index}
            title={estimate.name}
            subtitle={formatPortion(estimate)}
            trailing={<KcalFigure kcal={estimate.kcal} />}
            onPress={() => onSelect(estimate, 'lookup')}
          />
        ))}
        <ListRow
          icon={PencilLine}
          title={t('foodSearch.enterByHand')}
          tone="primary"
          onPress={() => setIsManualEntryOpen(true)}
        />
      </Card>
      {isManualEntryOpen && (
        <ManualFoodSheet
          initialName={query}
          onClose={() => setIsManualEntryOpen(false)}
          onSubmit={(portion) => {
            setIsManualEntryOpen(false);
            onSelect({ ...portion, units: [] }, 'manual');
          }}
        />
      )}
    </>
  );
}
