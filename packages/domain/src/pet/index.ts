export * from './accessories.ts';
export * from './logged-day.ts';
export * from './missions.ts';
export * from './situation.ts';
export * from './stamps.ts';
