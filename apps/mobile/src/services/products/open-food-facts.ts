import { mixed, object } from 'yup';
import { AppError } from '../app-error';
import { convertProduct } from './convert-product';
import type { Product, ProductLookup } from './product-lookup';

const DEFAULT_BASE_URL = 'https://world.openfoodfacts.org';
const CLIENT_NAME = 'AiMealLogging/1.0';
const TIMEOUT_MS = 10_000;
const PRODUCT_FIELDS = [
  'product_name',
  'product_name_en',
  'brands',
  'serving_quantity',
  'serving_quantity_unit',
  'product_quantity',
  'product_quantity_unit',
  'nutriments',
];

const responseSchema = object({
  status: mixed().required(),
  product: object({ nutriments: object().default({}) })
    .optional()
    .default(undefined),
});

async function readProduct(response: Response): Promise<Product | null> {
  const { ok, status } = response;
  if (!ok && status !== 404) {
    const code = status === 429 ? 'rate_limited' : 'server_unreachable';
    throw new AppError(code, `Open Food Facts answered with status ${status}`);
  }
  const text = await response.text();
  try {
    const { product } = responseSchema.validateSync(JSON.parse(text));
    return product ? convertProduct(product) : null;
  } catch (error) {
    throw AppError.wrap(error, 'invalid_response');
  }
}

/** Each device calls the API itself, because its rate limit is per IP address. */
export function createOpenFoodFactsLookup(baseUrl?: string, contactEmail?: string): ProductLookup {
  // Later API versions restructure the nutrients.
  const productUrl = `${(baseUrl || DEFAULT_BASE_URL).replace(/\/$/, '')}/api/v2/product`;
  const headers = { 'User-Agent': contactEmail ? `${CLIENT_NAME} (${contactEmail})` : CLIENT_NAME };
  return {
    async findProduct(code) {
      const signal = AbortSignal.timeout(TIMEOUT_MS);
      try {
        const url = `${productUrl}/${code}.json?fields=${PRODUCT_FIELDS.join(',')}`;
        return await readProduct(await fetch(url, { headers, signal }));
      } catch (error) {
        throw AppError.wrap(error, signal.aborted ? 'request_timeout' : 'server_unreachable');
      }
    },
  };
}
