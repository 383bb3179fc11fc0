import type { DependencyOverrides } from '../src/dependencies.ts';

/** Returns the stand-ins that the dev entry passes to `startServer`. */
export function createDevOverrides(): DependencyOverrides {
  return {};
}
