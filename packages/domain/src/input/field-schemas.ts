import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { string } from 'yup';

/** Lower case only, so that one id has one spelling in file paths and text columns. */
export const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export const uuidSchema = string().matches(UUID_PATTERN, '${path} must be a lower-case UUID');

export const instantSchema = string()
  .datetime({ allowOffset: true })
  .test('instant', '${path} must be a valid instant', (value) => !value || isValid(parseISO(value)));
