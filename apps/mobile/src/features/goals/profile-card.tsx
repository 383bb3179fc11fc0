import { MAX_AGE, MIN_AGE, SEXES, UNIT_SYSTEMS, type Goal } from '@meal-logging/domain';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/card';
import { FieldRow } from '../../ui/field';
import { FormNumberField, FormSegmentedControl } from '../../ui/form-fields';
import { ImperialHeightField } from './imperial-height-field';
import { WeightField } from './weight-field';

export interface GoalCardProps {
  control: Control<Goal>;
  values: Goal;
  currentYear: number;
}

export function ProfileCard({ control, values, currentYear }: GoalCardProps): ReactNode {
  const { t } = useTranslation();
  const weightField = <WeightField control={control} name="weightKg" unitSystem={values.unitSystem} />;
  return (
    <Card title={t('goals.aboutYou')}>
      <FormSegmentedControl
        control={control}
        name="sex"
        label={t('goals.sex')}
        errorMessage={t('goals.validation.sex')}
        options={SEXES}
        getOptionLabel={(sex) => t(`goals.sexes.${sex}`)}
      />
      <FieldRow>
        <FormNumberField
          control={control}
          name="birthYear"
          label={t('goals.birthYear')}
          errorMessage={t('goals.validation.birthYear', {
            minYear: currentYear - MAX_AGE,
            maxYear: currentYear - MIN_AGE,
          })}
          inputMode="numeric"
        />
        <FormSegmentedControl
          control={control}
          name="unitSystem"
          label={t('goals.unitSystem')}
          options={UNIT_SYSTEMS}
          getOptionLabel={(unitSystem) => t(`goals.unitSystems.${unitSystem}`)}
        />
      </FieldRow>
      {values.unitSystem === 'metric' ? (
        <FieldRow>
          <FormNumberField
            control={control}
            name="heightCm"
            label={t('goals.height')}
            suffix={t('goals.units.cm')}
            errorMessage={t('goals.validation.height.metric')}
          />
          {weightField}
        </FieldRow>
      ) : (
        <>
          <ImperialHeightField control={control} />
          {weightField}
        </>
      )}
    </Card>
  );
}
