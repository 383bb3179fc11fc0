import { createRequiredContext } from '../ui/required-context';
import type { Services } from './services';

export const [ServicesProvider, useServices] = createRequiredContext<Services>('ServicesProvider');
