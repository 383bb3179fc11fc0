import type { EmbeddedModelOptions } from '../types.ts';

/** The options for commands that run without the server's configuration. */
export function readModelOptions(environment: NodeJS.ProcessEnv): EmbeddedModelOptions {
  return {
    modelDirectory: environment.MODEL_DIRECTORY,
    hubEndpoint: environment.HF_ENDPOINT,
    logger: console,
  };
}
