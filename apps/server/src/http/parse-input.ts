import { ValidationError, type AnySchema, type InferType } from 'yup';
import { ApiError } from '../api-error.ts';

/** A type error quotes the value, which can be as long as the body. */
const MAX_MESSAGE_LENGTH = 300;

/** Validates a request's body, parameters or query, and drops unknown keys. Throws `invalid_request`. */
export function parseInput<Schema extends AnySchema>(schema: Schema, input: unknown): InferType<Schema> {
  try {
    return schema.validateSync(input, { stripUnknown: true });
  } catch (error) {
    // yup's transforms throw a TypeError for some mistyped values, such as an array in a trimmed string field.
    const message = ValidationError.isError(error) ? error.message : 'a field has the wrong type';
    throw new ApiError('invalid_request', message.slice(0, MAX_MESSAGE_LENGTH));
  }
}
