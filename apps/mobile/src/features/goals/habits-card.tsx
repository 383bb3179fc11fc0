import { ACTIVITY_LEVELS, DIET_TAGS, WEIGHT_GOALS } from '@meal-logging/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { Field } from '../../ui/field';
import { FormSegmentedControl } from '../../ui/form-fields';
import { SegmentedControl } from '../../ui/segmented-control';
import { layout } from '../../ui/theme';
import { findRestriction } from './goal-form-model';
import type { GoalCardProps } from './profile-card';

const MEAL_COUNTS = [1, 2, 3, 4, 5];

export function HabitsCard({ control, values, currentYear }: GoalCardProps): ReactNode {
  const { t } = useTranslation();
  const changeGoal = useController({ control, name: 'goal' }).field.onChange;
  const changeDietTags = useController({ control, name: 'dietTags' }).field.onChange;
  const restriction = findRestriction(values, currentYear);

  return (
    <Card title={t('goals.habits')}>
      <FormSegmentedControl
        control={control}
        name="activity"
        label={t('goals.activity')}
        hint={t(`goals.activityHints.${values.activity}`)}
        options={ACTIVITY_LEVELS}
        getOptionLabel={(activity) => t(`goals.activities.${activity}`)}
      />
      <SegmentedControl
        label={t('goals.goal')}
        hint={restriction ? t(`goals.weightLossRestrictions.${restriction}`) : undefined}
        options={WEIGHT_GOALS.filter((goal) => goal !== 'lose' || !restriction)}
        getOptionLabel={(goal) => t(`goals.weightGoals.${goal}`)}
        value={values.goal}
        onChange={changeGoal}
      />
      <FormSegmentedControl
        control={control}
        name="mealsPerDay"
        label={t('goals.mealsPerDay')}
        options={MEAL_COUNTS}
        getOptionLabel={String}
      />
      <Field label={t('goals.dietStyle')}>
        <View role="group" aria-label={t('goals.dietStyle')} style={layout.wrap}>
          {DIET_TAGS.map((dietTag) => {
            const isChecked = values.dietTags.includes(dietTag);
            const otherTags = values.dietTags.filter((tag) => tag !== dietTag);
            return (
              <Chip
                key={dietTag}
                label={t(`goals.dietTags.${dietTag}`)}
                isChecked={isChecked}
                onPress={() => changeDietTags(isChecked ? otherTags : [...otherTags, dietTag])}
              />
            );
          })}
        </View>
      </Field>
    </Card>
  );
}
