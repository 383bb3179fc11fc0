import { ValidationError, type AnySchema, type InferType, type SchemaFieldDescription } from 'yup';
import { ApiError } from '../api-error.ts';

/** A type error quotes the value, which can be as long as the body. */
const MAX_MESSAGE_LENGTH = 300;

const descriptionCache = new WeakMap<AnySchema, SchemaFieldDescription>();

function describeSchema(schema: AnySchema): SchemaFieldDescription {
  const description = descriptionCache.get(schema) ?? schema.describe();
  descriptionCache.set(schema, description);
  return description;
}

/** yup casts every item before it checks an array's length, which takes seconds for a body full of `{}`. */
function assertArrayLengths(description: SchemaFieldDescription, value: unknown, name: string): void {
  if (typeof value !== 'object' || value === null) return;
  if ('fields' in description) {
    for (const [key, field] of Object.entries(description.fields)) {
      assertArrayLengths(field, Reflect.get(value, key), key);
    }
  } else if ('innerType' in description && Array.isArray(value)) {
    const maxLength = Number(description.tests.find((test) => test.name === 'max')?.params?.max);
    if (value.length > maxLength) throw new ValidationError(`${name} must have at most ${maxLength} items`);
    for (const item of value) assertArrayLengths(description.innerType as SchemaFieldDescription, item, name);
  }
}

/** Validates a request's body, parameters or query, and drops unknown keys. Throws `invalid_request`. */
export function parseInput<Schema extends AnySchema>(schema: Schema, input: unknown): InferType<Schema> {
  try {
    assertArrayLengths(describeSchema(schema), input, 'the body');
    return schema.validateSync(input, { stripUnknown: true });
  } catch (error) {
    // yup's transforms throw a TypeError for some mistyped values, such as an array in a trimmed string field.
    const message = ValidationError.isError(error) ? error.message : 'a field has the wrong type';
    throw new ApiError('invalid_request', message.slice(0, MAX_MESSAGE_LENGTH));
  }
}
