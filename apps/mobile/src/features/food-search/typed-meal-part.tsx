import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Minus from 'lucide-react-native/icons/minus';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../ui/chip';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { KcalFigure } from '../../ui/nutrients';
import { layout } from '../../ui/theme';
import { usePortionLabel } from '../meals/use-portion-label';
import type { MealPart } from './interpret-search-text';

export type PartResolution = Partial<Pick<MealPart, 'match' | 'isNegated'>>;

interface TypedMealPartProps {
  part: MealPart;
  onResolve: (resolution: PartResolution) => void;
  onEnterByHand: () => void;
}

export function TypedMealPart({ part, onResolve, onEnterByHand }: TypedMealPartProps): ReactNode {
  const { t } = useTranslation();
  const formatPortion = usePortionLabel();
  const { match, text, suggestions } = part;
  const quotedText = t('typedMeal.quotedText', { text });

  if (part.isNegated) {
    return (
      <ListRow
        leading={<Icon source={Minus} color="textMuted" />}
        title={quotedText}
        subtitle={t('typedMeal.omitted')}
        value={<Chip label={t('typedMeal.include')} onPress={() => onResolve({ isNegated: false })} />}
      />
    );
  }
  if (match && !match.problem) {
    const { food } = match;
    const portion = formatPortion(food);
    return (
      <ListRow
        icon={Check}
        title={food.name}
        subtitle={part.isExactName ? portion : t('typedMeal.looseMatch', { portion, text })}
        value={<KcalFigure kcal={food.kcal} />}
      />
    );
  }
  return (
    <View role="group" aria-label={text}>
      <ListRow
        leading={<Icon source={CircleQuestionMark} color="attention" />}
        title={quotedText}
        subtitle={
          match?.problem
            ? t(`foodSearch.problems.${match.problem}`)
            : t(suggestions.length > 0 ? 'typedMeal.ambiguous' : 'typedMeal.unmatched')
        }
      />
      <View style={layout.wrap}>
        {match ? (
          <Chip
            label={t('typedMeal.usePortion', { portion: formatPortion(match.food) })}
            onPress={() => onResolve({ match: { ...match, problem: null } })}
          />
        ) : (
          <>
            {suggestions.map((suggestion, index) => (
              <Chip
                key={index}
                label={suggestion.food.name}
                onPress={() => onResolve({ match: suggestion })}
              />
            ))}
            <Chip icon={PencilLine} label={t('typedMeal.enterByHand')} onPress={onEnterByHand} />
          </>
        )}
        <Chip icon={Minus} label={t('typedMeal.omit')} onPress={() => onResolve({ isNegated: true })} />
      </View>
    </View>
  );
}
