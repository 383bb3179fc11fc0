import { createFoodIndex, type CatalogFood, type FoodIndex } from '@meal-logging/foods';
import { loadCatalog } from '@meal-logging/foods/node';
import { createEmbeddedModel, type EmbeddedModelOptions } from '@meal-logging/vision';
import type { Config } from '../../config.ts';
import { createImageDecoder, type ImageDecoder } from '../../images/image-decoder.ts';
import { createModelServerClient, type ModelServerClient } from '../../model-server/model-server-client.ts';
import type { AnalysisEngine } from './analysis-engine.ts';
import { createEmbeddedEngine } from './embedded-engine.ts';
import { createGenerativeEngine } from './generative-engine.ts';

/** For `parseConfig`, in a command that analyses photos without a server. */
export const ANALYSIS_VARIABLE_NAMES = [
  'MODEL_BASE_URL',
  'MODEL_NAME',
  'MODEL_API_KEY',
  'MODEL_DIRECTORY',
  'HF_ENDPOINT',
  'ANALYSIS_TIMEOUT_MS',
] satisfies (keyof Config)[];

export interface AnalysisDependencies {
  config: Pick<Config, (typeof ANALYSIS_VARIABLE_NAMES)[number]>;
  analysisEngine: AnalysisEngine;
  catalog: CatalogFood[];
  catalogIndex: FoodIndex<CatalogFood>;
  imageDecoder: ImageDecoder;
  /** Null when MODEL_BASE_URL is unset. */
  modelServer: ModelServerClient | null;
}

export type AnalysisOverrides = Partial<Pick<AnalysisDependencies, 'analysisEngine' | 'catalog'>>;

/** MODEL_BASE_URL selects the engine, and neither falls back to the other. The caller closes `analysisEngine`. */
export async function createAnalysisDependencies(
  config: AnalysisDependencies['config'],
  logger: EmbeddedModelOptions['logger'],
  overrides: AnalysisOverrides = {},
): Promise<AnalysisDependencies> {
  const catalog = overrides.catalog ?? (await loadCatalog());
  const catalogIndex = createFoodIndex(catalog);
  const modelServer = createModelServerClient(config);
  const modelOptions = { modelDirectory: config.MODEL_DIRECTORY, hubEndpoint: config.HF_ENDPOINT, logger };
  return {
    config,
    analysisEngine:
      overrides.analysisEngine ??
      (modelServer
        ? createGenerativeEngine(modelServer, catalogIndex)
        : createEmbeddedEngine(createEmbeddedModel(modelOptions))),
    catalog,
    catalogIndex,
    imageDecoder: createImageDecoder(),
    modelServer,
  };
}
