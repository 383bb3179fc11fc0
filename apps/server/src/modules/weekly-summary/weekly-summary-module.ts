import type { FastifyInstance } from 'fastify';
import type { AppDependencies } from '../../dependencies.ts';

export function registerWeeklySummaryModule(_app: FastifyInstance, _dependencies: AppDependencies): void {}
