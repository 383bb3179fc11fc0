import type { AppDependencies } from '../../dependencies.ts';

export type AuthDependencies = Pick<AppDependencies, 'config' | 'database' | 'mailer' | 'now'>;
