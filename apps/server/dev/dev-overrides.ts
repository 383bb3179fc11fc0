import type { DependencyOverrides } from '../src/dependencies.ts';
import { createFakeStore } from './fakes/fake-store.ts';

/** Returns the stand-ins that the dev entry passes to `startServer`. */
export function createDevOverrides(): DependencyOverrides {
  return { stores: [createFakeStore()], isListeningUrlPublic: true };
}
