export * from './goal-suggestion.ts';
export * from './weight-trend.ts';
