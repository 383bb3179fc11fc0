import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { BrowserContext, LaunchOptions } from '@playwright/test';

/** A UPC-A from the range reserved for use within a store, so it names no real product. */
const CAMERA_BARCODE = '400000000015';
const LEFT_DIGIT_PATTERNS = [0x0d, 0x19, 0x13, 0x3d, 0x23, 0x31, 0x2f, 0x3b, 0x37, 0x0b];
const FRAME_WIDTH = 640;
const FRAME_HEIGHT = 480;
const MODULE_WIDTH = 4;

/** The product in front of the fake camera: 200 kcal in a serving of 50 g. */
const CAMERA_PRODUCT = {
  product_name: 'Granola',
  brands: 'Acme',
  serving_quantity: 50,
  nutriments: { 'energy-kcal_100g': 400, carbohydrates_100g: 60, proteins_100g: 10, fat_100g: 12 },
};

/** Returns a Y4M video of one frame. */
function createBarcodeVideo(upcA: string) {
  const patterns = [...upcA].map((digit, index) =>
    (LEFT_DIGIT_PATTERNS[Number(digit)]! ^ (index < 6 ? 0 : 0x7f)).toString(2).padStart(7, '0'),
  );
  const modules = ['101', ...patterns.slice(0, 6), '01010', ...patterns.slice(6), '101'].join('');
  const margin = (FRAME_WIDTH - modules.length * MODULE_WIDTH) / 2;
  const row = Uint8Array.from({ length: FRAME_WIDTH }, (_, x) =>
    modules[Math.floor((x - margin) / MODULE_WIDTH)] === '1' ? 16 : 235,
  );
  const pixelCount = FRAME_WIDTH * FRAME_HEIGHT;
  return Buffer.concat([
    Buffer.from(`YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`),
    Buffer.alloc(pixelCount, row),
    Buffer.alloc(pixelCount / 2, 128),
  ]);
}

/** Calls `run` with `launchOptions` extended for a Chromium whose camera shows a barcode. */
export async function withBarcodeCamera<Result>(
  launchOptions: LaunchOptions,
  run: (launchOptions: LaunchOptions) => Promise<Result>,
) {
  const directory = await mkdtemp(join(tmpdir(), 'meal-logging-camera-'));
  const videoPath = join(directory, 'barcode.y4m');
  await writeFile(videoPath, createBarcodeVideo(CAMERA_BARCODE));
  const args = [
    ...(launchOptions.args ?? []),
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${videoPath}`,
  ];
  return run({ ...launchOptions, args }).finally(() => rm(directory, { recursive: true }));
}

/** Answers every request that would leave the machine as Open Food Facts does, and records its path. */
export async function interceptProductLookups(context: BrowserContext) {
  const api = {
    productsByCode: new Map<string, object>([[`0${CAMERA_BARCODE}`, CAMERA_PRODUCT]]),
    requestedPaths: [] as string[],
    failureStatus: null as number | null,
  };
  await context.route(/^https:/, (route) => {
    const { pathname } = new URL(route.request().url());
    api.requestedPaths.push(pathname);
    const product = api.productsByCode.get(/\d{8,}/.exec(pathname)?.[0] ?? '');
    return route.fulfill({
      status: api.failureStatus ?? (product ? 200 : 404),
      json: { status: product ? 1 : 0, product },
    });
  });
  return api;
}
