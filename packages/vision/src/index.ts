export { createEmbeddedModel } from './runtime/embedded-model.ts';
export * from './types.ts';
