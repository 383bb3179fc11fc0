import type { Goal } from '@meal-logging/domain';
import { MAX_SUGGESTION_AGE_DAYS, suggestGoal, type GoalSuggestion } from '@meal-logging/domain/weight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { layout } from '../../ui/theme';
import { useShowToast } from '../../ui/toast';
import { useAsyncAction } from '../../ui/use-async-action';
import { saveGoal } from '../goals/save-goal';
import { useGoal } from '../goals/use-goal';
import { useAccount } from '../session/session-context';
import { useLocalQuery, useLocalValue } from '../session/use-local-query';
import { useToday } from '../session/use-today';
import { loadWeightTrend } from './load-weight-trend';
import { useWeightUnit } from './use-weight-unit';

const DECLINED_GOAL_KEY = 'declinedGoal';

function useGoalSuggestion(currentGoal: Goal): GoalSuggestion | null {
  const today = useToday();
  const declinedGoal = useLocalValue<Goal>(DECLINED_GOAL_KEY);
  const latestPoint = useLocalQuery(
    { name: 'recentWeightTrend', topics: ['weight'], parameters: today },
    ({ records }) => loadWeightTrend(records, today, MAX_SUGGESTION_AGE_DAYS + 1),
  )?.at(-1);
  if (!latestPoint || declinedGoal === undefined) return null;
  return suggestGoal({ currentGoal, latestPoint, declinedGoal, today });
}

/** Offers the target for the trend weight. Only its accept button changes the goal. */
export function GoalSuggestionCard(): ReactNode {
  const { t } = useTranslation();
  const { formatKcal } = useFormatter();
  const { formatWeight } = useWeightUnit();
  const { records, localValues } = useAccount().repositories;
  const showToast = useShowToast();
  const currentGoal = useGoal(useToday());
  const suggestion = useGoalSuggestion(currentGoal);
  const accept = useAsyncAction(async (goal: Goal) => {
    await saveGoal(records, goal);
    showToast({ message: t('weight.suggestion.accepted', { kcal: formatKcal(goal.kcalTarget) }) });
  });
  const decline = useAsyncAction((goal: Goal) => localValues.put(DECLINED_GOAL_KEY, goal));
  if (!suggestion) return null;

  const { suggestedGoal, restriction } = suggestion;
  const suggestedKcal = formatKcal(suggestedGoal.kcalTarget);
  const currentKcal = formatKcal(currentGoal.kcalTarget);
  const weight = formatWeight(suggestedGoal.weightKg);
  return (
    <Card>
      <Text variant="label" headingLevel={2}>
        {t('weight.suggestion.title')}
      </Text>
      {restriction && <Text color="textMuted">{t(`goals.weightLossRestrictions.${restriction}`)}</Text>}
      <Text color="textMuted">
        {t(`weight.suggestion.${restriction ? 'maintenanceMessage' : 'message'}`, {
          weight,
          suggestedKcal,
          currentKcal,
        })}
      </Text>
      <ErrorBanner code={accept.errorCode ?? decline.errorCode} />
      <View style={layout.tightStack}>
        <Button
          variant="secondary"
          label={t('weight.suggestion.accept', { kcal: suggestedKcal })}
          isBusy={accept.isPending}
          onPress={() => accept.run(suggestedGoal)}
        />
        <Button
          variant="plain"
          label={t('weight.suggestion.decline', { kcal: currentKcal })}
          onPress={() => decline.run(suggestedGoal)}
        />
      </View>
    </Card>
  );
}
