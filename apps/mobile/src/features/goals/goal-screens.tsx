import { yupResolver } from '@hookform/resolvers/yup';
import { DEFAULT_MACRO_SPLIT, parseLocalDate, type Goal } from '@meal-logging/domain';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '../../ui/banner';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { TotalFooter } from '../../ui/total-footer';
import { useAsyncAction } from '../../ui/use-async-action';
import { useBackInterception } from '../../ui/use-back-interception';
import { useBrowserBackGuard } from '../../ui/use-browser-back-guard';
import { DiscardDialog } from '../drafts/discard-dialog';
import { useAccount } from '../session/session-context';
import { useToday } from '../session/use-today';
import { createGoalFormSchema, hasCustomTarget, resolveGoalValues } from './goal-form-model';
import { HabitsCard } from './habits-card';
import { ProfileCard } from './profile-card';
import { saveGoal } from './save-goal';
import { TargetCard } from './target-card';
import { useGoal } from './use-goal';

const DEFAULT_VALUES: Partial<Goal> = {
  ...DEFAULT_MACRO_SPLIT,
  unitSystem: 'metric',
  activity: 'moderate',
  goal: 'maintain',
  mealsPerDay: 3,
  dietTags: [],
};

function GoalForm({ currentGoal }: { currentGoal?: Goal }): ReactNode {
  const { t } = useTranslation();
  const { records } = useAccount().repositories;
  const today = useToday();
  const currentYear = parseLocalDate(today).getFullYear();
  const schema = createGoalFormSchema(currentYear);
  const [isTargetCustom, setIsTargetCustom] = useState(
    currentGoal !== undefined && hasCustomTarget(currentGoal),
  );
  const { control, handleSubmit, formState } = useForm<Goal>({
    resolver: (formValues, ...resolverArguments) =>
      yupResolver(schema)(resolveGoalValues(formValues, isTargetCustom, currentYear), ...resolverArguments),
    defaultValues: { ...(currentGoal ?? DEFAULT_VALUES), effectiveDate: today },
  });
  const values = resolveGoalValues(useWatch({ control }) as Goal, isTargetCustom, currentYear);
  const [isConfirmingLeave, setIsConfirmingLeave] = useState(false);
  const hasChanges = Object.keys(formState.dirtyFields).length > 0;
  useBrowserBackGuard(hasChanges, () => setIsConfirmingLeave(true));
  const leaveScreen = useBackInterception(hasChanges, () => setIsConfirmingLeave(true));
  const save = useAsyncAction(
    handleSubmit(async (goal) => {
      await saveGoal(records, { ...goal, effectiveDate: today });
      // After the first goal, the route guard replaces the onboarding screens with Home.
      if (currentGoal) leaveScreen();
    }),
  );
  const cardProps = { control, values, currentYear };

  return (
    <Screen
      header={<ScreenHeader title={t(currentGoal ? 'goals.editTitle' : 'goals.setupTitle')} />}
      footer={
        <>
          {formState.isSubmitted && !schema.isValidSync(values) && (
            <Banner tone="attention" message={t('goals.validation.form')} />
          )}
          <ErrorBanner code={save.errorCode} />
          <TotalFooter
            kcal={values.kcalTarget}
            action={{ label: t('common.save'), isBusy: save.isPending, onPress: save.run }}
          >
            <Text variant="caption" color="textMuted">
              {t('goals.perDay')}
            </Text>
          </TotalFooter>
        </>
      }
    >
      <Text color="textMuted">{t(currentGoal ? 'goals.editMessage' : 'goals.setupMessage')}</Text>
      <ProfileCard {...cardProps} />
      <HabitsCard {...cardProps} />
      <TargetCard {...cardProps} onTargetCustomChange={setIsTargetCustom} />
      {isConfirmingLeave && (
        <DiscardDialog
          subject="changes"
          onDiscard={leaveScreen}
          onClose={() => setIsConfirmingLeave(false)}
        />
      )}
    </Screen>
  );
}

export function GoalSetupScreen(): ReactNode {
  return <GoalForm />;
}

export function GoalSettingsScreen(): ReactNode {
  return <GoalForm currentGoal={useGoal(useToday())} />;
}
