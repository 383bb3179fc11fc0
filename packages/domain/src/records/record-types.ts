import { array, boolean, object, string, type InferType } from 'yup';
import { goalSchema, weightKgSchema } from '../goals/goal.ts';
import { instantSchema, uuidSchema } from '../input/field-schemas.ts';
import { foodEstimateSchema, foodNameSchema, gramsSchema } from '../meals/food-schemas.ts';
import { mealFoodsSchema, mealSchema } from '../meals/meal.ts';
import { clockTimeSchema } from '../time/clock-time.ts';
import { localDateSchema, type LocalDate } from '../time/local-date.ts';

/** Every type of record that is stored on the device and replicated to the server. */
export const recordSchemas = {
  meal: mealSchema,
  goal: goalSchema,
  settings: object({
    lunchEnabled: boolean().required(),
    lunchTime: clockTimeSchema,
    dinnerEnabled: boolean().required(),
    dinnerTime: clockTimeSchema,
    weeklyReport: boolean().required(),
    weeklyEmail: boolean().required(),
  }),
  firstLog: object({ firstLogDate: localDateSchema }),
  reward: object({
    missionKind: string()
      .oneOf(['daily', 'streak'] as const)
      .required(),
    startDate: localDateSchema,
    endDate: localDateSchema,
    completedAt: instantSchema.required(),
  }),
  pet: object({ accessories: array(string().required().max(30)).max(20).required() }),
  weight: object({ localDate: localDateSchema, weightKg: weightKgSchema }),
  favoriteMeal: object({ id: uuidSchema.required(), name: foodNameSchema, foods: mealFoodsSchema }),
  customFood: foodEstimateSchema.omit(['grams']).shape({
    id: uuidSchema.required(),
    grams: gramsSchema.nullable().defined(),
    barcode: string()
      .matches(/^\d{8,14}$/)
      .nullable()
      .defined(),
  }),
};

export type RecordType = keyof typeof recordSchemas;
export type RecordDataByType = { [Type in RecordType]: InferType<(typeof recordSchemas)[Type]> };
export type Settings = RecordDataByType['settings'];

/** Defaults are never stored: a new device would otherwise overwrite the account's settings. */
export const DEFAULT_SETTINGS: Settings = {
  lunchEnabled: false,
  lunchTime: '12:30',
  dinnerEnabled: false,
  dinnerTime: '19:00',
  weeklyReport: true,
  weeklyEmail: true,
};

export const SINGLETON_RECORD_ID = 'singleton';

export interface RecordKeys {
  id: string;
  /** The indexed date for range queries, for the types that have one. */
  localDate: LocalDate | null;
}

const SINGLETON_KEYS: RecordKeys = { id: SINGLETON_RECORD_ID, localDate: null };

const keyExtractors: { [Type in RecordType]: (data: RecordDataByType[Type]) => RecordKeys } = {
  meal: ({ id, localDate }) => ({ id, localDate }),
  goal: ({ effectiveDate }) => ({ id: effectiveDate, localDate: effectiveDate }),
  settings: () => SINGLETON_KEYS,
  firstLog: () => SINGLETON_KEYS,
  reward: ({ missionKind, endDate }) => ({ id: `${missionKind}:${endDate}`, localDate: endDate }),
  pet: () => SINGLETON_KEYS,
  weight: ({ localDate }) => ({ id: localDate, localDate }),
  favoriteMeal: ({ id }) => ({ id, localDate: null }),
  customFood: ({ id }) => ({ id, localDate: null }),
};

/** An id is a function of the data, so two devices that write the same day's goal or reward write one record. */
export function getRecordKeys<Type extends RecordType>(type: Type, data: RecordDataByType[Type]): RecordKeys {
  return keyExtractors[type](data);
}
