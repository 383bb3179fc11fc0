export * from './plan-notifications.ts';
