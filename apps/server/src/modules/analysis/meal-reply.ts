import { clampValue, mapNutrients, MAX_FOOD_COUNT, MAX_FOOD_NAME_LENGTH } from '@meal-logging/domain';
import type { RecognizedFood } from '@meal-logging/vision';
import { array, object, string } from 'yup';
import { ApiError } from '../../api-error.ts';
import { COORDINATE_SCALE } from './meal-prompt.ts';

type ReplyFood = { name: string } & Record<string, unknown>;

/** Only the structure is required. Every field but `name` can be repaired or left out. */
const replySchema = object({
  foods: array(object({ name: string().required() }).required())
    .max(MAX_FOOD_COUNT)
    .required(),
})
  .required()
  .strict();

function parseNumber(value: unknown): number {
  return typeof value === 'number' || (typeof value === 'string' && value.trim()) ? Number(value) : NaN;
}

function clampFraction(value: number): number | null {
  return Number.isNaN(value) ? null : clampValue(value, 0, 1);
}

/** Some models answer with fractions although asked for integers. */
function parseCoordinate(value: unknown): number | null {
  const coordinate = parseNumber(value);
  return clampFraction(coordinate < 1 ? coordinate : coordinate / COORDINATE_SCALE);
}

function parseMarker(food: ReplyFood, photoCount: number): Pick<RecognizedFood, 'photoIndex' | 'x' | 'y'> {
  const photoIndex = parseNumber(food.photoIndex ?? (photoCount === 1 ? 0 : null));
  const x = parseCoordinate(food.x);
  const y = parseCoordinate(food.y);
  const isExistingPhoto = Number.isInteger(photoIndex) && photoIndex >= 0 && photoIndex < photoCount;
  // The schema requires a position, so a model that cannot locate foods puts them all at the origin.
  const hasPosition = x !== null && y !== null && (x > 0 || y > 0);
  return isExistingPhoto && hasPosition ? { photoIndex, x, y } : { photoIndex: null, x: null, y: null };
}

function sanitizeName(name: string): string {
  const printableName = name
    .replace(/\s+/g, ' ')
    .replace(/[\p{Cc}\p{Bidi_Control}]/gu, '')
    .trim();
  // The cut can split a surrogate pair.
  return printableName
    .slice(0, MAX_FOOD_NAME_LENGTH)
    .replace(/\p{Surrogate}/gu, '')
    .trim();
}

export function parseMealReply(reply: unknown, photoCount: number): RecognizedFood[] {
  if (!replySchema.isValidSync(reply)) {
    throw new ApiError(
      'invalid_model_reply',
      `foods must be an array of at most ${MAX_FOOD_COUNT} named foods`,
    );
  }
  return reply.foods.map((food: ReplyFood) => ({
    name: sanitizeName(food.name),
    grams: parseNumber(food.grams),
    ...mapNutrients((key) => parseNumber(food[key])),
    ...parseMarker(food, photoCount),
    confidence: clampFraction(parseNumber(food.confidence)),
    units: [],
    alternatives: [],
    embedding: null,
    isLearned: false,
  }));
}
