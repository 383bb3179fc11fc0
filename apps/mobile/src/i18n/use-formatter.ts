import { createRequiredContext } from '../ui/required-context';
import type { Formatter } from './formatter';

export const [FormatterProvider, useFormatter] = createRequiredContext<Formatter>('LocalizationProvider');
