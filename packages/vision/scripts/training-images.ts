import { createHash } from 'node:crypto';
import sharp, { type Color } from 'sharp';
import { createRange } from '../src/math/statistics.ts';

/** Model-labelled shapes in percent of the photo: an ellipse's left, top, right and bottom, or a polygon's points. */
export interface Outlines {
  image: string;
  tableware: number[][];
  food: number[][];
}

/** Encoded images. The red, green and blue channels of `mask` are food, tableware and background. */
interface TrainingImage {
  photo: Buffer;
  mask: Buffer;
}

const SIZE = 400;
const COMPOSITE_COUNT = 2;

function drawShape(shape: number[], color = '#000'): string {
  if (shape.length > 4) return `<polygon points="${shape.join()}" fill="${color}"/>`;
  const [left, top, right, bottom] = shape as [number, number, number, number];
  return `<ellipse cx="${(left + right) / 2}" cy="${(top + bottom) / 2}" rx="${(right - left) / 2}" ry="${(bottom - top) / 2}" fill="${color}"/>`;
}

function drawFill(color: string): string {
  return `<rect width="100" height="100" fill="${color}"/>`;
}

function createSvg(...elements: string[]): Buffer {
  return Buffer.from(
    `<svg width="${SIZE}" height="${SIZE}" viewBox="0 0 100 100">${elements.join('')}</svg>`,
  );
}

/** Shows `square` as taken, from further away and from closer, so that the classifier learns no distance. */
function createZoomLevels(square: Buffer, seed: number, background: Color): Promise<Buffer[]> {
  const [left, top] = [60 + ((seed * 37) % 160), 60 + ((seed * 53) % 160)];
  const levels = [
    sharp(square),
    sharp(square)
      .flop()
      .extend({ left, top, right: 280 - left, bottom: 280 - top, background }),
    sharp(square).extract({ left: (seed % 2) * 140, top: ((seed >> 1) % 2) * 140, width: 260, height: 260 }),
  ];
  return Promise.all(levels.map((level) => level.toBuffer()));
}

/** Returns a reproducible source of uniform numbers between its two arguments. */
function createRandomSource(seed: string): (minimum: number, maximum: number) => number {
  let callCount = 0;
  return (minimum, maximum) => {
    const fraction = createHash('sha256').update(`${seed}:${callCount++}`).digest().readUInt16LE() / 2 ** 16;
    return minimum + fraction * (maximum - minimum);
  };
}

/**
 * Pastes the food of `square` on a drawn plate of random shape, colour, size and tilt. Recipe photos show full plates,
 * and a classifier that has seen only those takes the bare part of a plate for the table.
 */
function createComposite(square: Buffer, { food }: Outlines, seed: string): TrainingImage {
  const getRandom = createRandomSource(seed);
  const getColor = (maxSaturation: number, minLightness: number): string =>
    `hsl(${Math.round(getRandom(0, 360))},${Math.round(getRandom(0, maxSaturation))}%,${Math.round(getRandom(minLightness, 95))}%)`;
  const clutter = createRange(6).map(
    () =>
      `<rect x="${getRandom(-20, 90)}" y="${getRandom(-20, 90)}" width="${getRandom(2, 50)}" height="${getRandom(20, 100)}" transform="rotate(${getRandom(0, 360)} 50 50)" fill="${getColor(50, 5)}"/>`,
  );
  const plateScale = getRandom(0.5, 1);
  const plateTransform = `translate(${getRandom(40, 60)} ${getRandom(40, 60)}) scale(${plateScale} ${plateScale * getRandom(0.7, 1.3)}) rotate(${getRandom(-30, 30)}) translate(-50 -50)`;
  const plateShape = `width="100" height="100" rx="${Math.min(50, getRandom(10, 90))}"`;
  const foodScale = getRandom(0.3, 0.8);
  const getFoodOffset = (): number => getRandom(10, 90 - 100 * foodScale);
  const foodTransform = `translate(${getFoodOffset()} ${getFoodOffset()}) scale(${foodScale})`;
  const drawMeal = (plate: string, foodFill: string): string =>
    `<clipPath id="food">${food.map((shape) => drawShape(shape)).join('')}</clipPath>
    <g transform="${plateTransform}">${plate}<g transform="${foodTransform}" clip-path="url(#food)">${foodFill}</g></g>`;
  const shadedPlate = `<filter id="blur"><feGaussianBlur stdDeviation="2"/></filter>
    <radialGradient id="shade" cx="${getRandom(0.3, 0.7)}" cy="${getRandom(0.3, 0.7)}" r="0.7">
      <stop offset="0.3" stop-opacity="0"/><stop offset="1" stop-opacity="${getRandom(0.05, 0.35)}"/>
    </radialGradient>
    <rect ${plateShape} y="2" opacity="0.6" filter="url(#blur)"/>
    <rect ${plateShape} fill="${getColor(25, 35)}"/><rect ${plateShape} fill="url(#shade)"/>`;
  const foodImage = `<image width="100" height="100" href="data:image/png;base64,${square.toString('base64')}"/>`;
  return {
    photo: createSvg(drawFill(getColor(50, 5)), ...clutter, drawMeal(shadedPlate, foodImage)),
    mask: createSvg(drawFill('#00f'), drawMeal(`<rect ${plateShape} fill="#0f0"/>`, drawFill('#f00'))),
  };
}

export async function createTrainingImages(
  filePath: string,
  outlines: Outlines,
  seed: number,
): Promise<TrainingImage[]> {
  const square = await sharp(filePath)
    .resize(SIZE, SIZE, { fit: 'fill' })
    .removeAlpha()
    .png({ compressionLevel: 0 })
    .toBuffer();
  const mask = createSvg(
    drawFill('#00f'),
    ...outlines.tableware.map((shape) => drawShape(shape, '#0f0')),
    ...outlines.food.map((shape) => drawShape(shape, '#f00')),
  );
  const gray = (seed * 40) % 256;
  const photos = await createZoomLevels(square, seed, { r: gray, g: gray, b: gray });
  const masks = await createZoomLevels(mask, seed, '#00f');
  return [
    ...photos.map((photo, level) => ({ photo, mask: masks[level]! })),
    ...createRange(COMPOSITE_COUNT).map((index) => createComposite(square, outlines, `${seed}:${index}`)),
  ];
}
