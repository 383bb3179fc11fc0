import { gramsSchema, MAX_FOOD_NAME_LENGTH } from '@meal-logging/domain';
import { parseDocument } from 'yaml';
import { array, type InferType, mixed, number, object, string, ValidationError } from 'yup';
import { DIET_COMPONENTS } from '../food-row.ts';
import { CatalogError, formatProblem } from './catalog-error.ts';

const gramsByNameSchema = mixed<Record<string, number>>().test(
  'grams-by-name',
  ({ path, value }) => `${path} must map names to positive grams, received ${JSON.stringify(value)}`,
  (value) =>
    value === undefined ||
    (!Array.isArray(value) &&
      Object.keys(value).length > 0 &&
      Object.values(value).every((grams) => Number.isFinite(grams) && grams > 0)),
);

const entrySchema = object({
  name: string()
    .required()
    .max(MAX_FOOD_NAME_LENGTH)
    .matches(/^[\p{Lu}\d][^,;/()]*$/u, 'name must be one capitalised name, without a list or parentheses'),
  category: string().required(),
  kind: string()
    .required()
    .oneOf(['item', 'dish', 'drink'] as const),
  commonness: number().required().integer().min(1).max(5),
  serving: gramsSchema,
  units: gramsByNameSchema.required(),
  aliases: array(string().required()),
  appearance: string().defined().nullable(),
  servedWith: array(string().required()),
  usda: string(),
  contains: array(string().required().oneOf(DIET_COMPONENTS)).test(
    'pork-is-meat',
    'contains must list meat when it lists pork',
    (components) => !components?.includes('pork') || components.includes('meat'),
  ),
  recipe: gramsByNameSchema,
  cookedWeight: number().positive(),
})
  .noUnknown('unknown properties: ${unknown}')
  .test(
    'one-source',
    'an entry must have either usda and contains ([] for none), or recipe and cookedWeight',
    (entry) => {
      const keys = (['usda', 'contains', 'recipe', 'cookedWeight'] as const).filter((key) => key in entry);
      return ['usda,contains', 'recipe,cookedWeight'].includes(keys.join());
    },
  );

export type CatalogEntry = InferType<typeof entrySchema>;

export interface CatalogFile {
  category: string;
  /** A YAML mapping from each food's name to its entry. */
  text: string;
}

/** Checks each entry's own shape. Throws a `CatalogError`. */
export function parseCatalog(files: readonly CatalogFile[]): CatalogEntry[] {
  const entries: CatalogEntry[] = [];
  const problems: string[] = [];
  for (const { category, text } of files) {
    const document = parseDocument(text);
    problems.push(...document.errors.map(({ message }) => `${category}.yaml: ${message}`));
    if (document.errors.length > 0) continue;
    for (const [name, properties] of Object.entries<object>(document.toJS() ?? {})) {
      try {
        entries.push(
          entrySchema.validateSync({ ...properties, name, category }, { strict: true, abortEarly: false }),
        );
      } catch (error) {
        if (!ValidationError.isError(error)) throw error;
        problems.push(...error.errors.map((message) => formatProblem({ category, name }, message)));
      }
    }
  }
  if (problems.length > 0) throw new CatalogError(problems);
  return entries;
}
