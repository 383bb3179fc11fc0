export * from './sync-contract.ts';
export * from './sync-page.ts';
