import envPaths from 'env-paths';

/** A local file that is made of byte ranges of one file on the model hub. */
export interface ModelFile {
  fileName: string;
  hubPath: string;
  /** `end` is exclusive. */
  byteRanges: { start: number; end: number }[];
  sha256: string;
}

export const DEFAULT_HUB_ENDPOINT = 'https://huggingface.co';
export const DEFAULT_MODEL_DIRECTORY = envPaths('meal-logging', { suffix: '' }).cache;

const SIGLIP_PATH = 'google/siglip2-base-patch16-224/resolve/75de2d55ec2d0b4efc50b3e9ad70dba96a7b2fa2';
const HEADER_END = 49_024;
const VISION_TOWER_START = 1_129_264_008;

/** The safetensors header and the vision tower: a quarter of the published file. */
export const VISION_WEIGHTS: ModelFile = {
  fileName: 'siglip2-base-vision.weights',
  hubPath: `${SIGLIP_PATH}/model.safetensors`,
  byteRanges: [
    { start: 0, end: HEADER_END },
    { start: VISION_TOWER_START, end: 1_500_800_904 },
  ],
  sha256: '6fe38e4e77df5f63da0f0ab0b38bacd10f13122921b8c28c7d2926ad9701c3d9',
};

export const DINO_WEIGHTS: ModelFile = {
  fileName: 'dinov2-small.weights',
  hubPath: 'facebook/dinov2-small/resolve/ed25f3a31f01632728cabb09d1542f84ab7b0056/model.safetensors',
  byteRanges: [{ start: 0, end: 88_249_960 }],
  sha256: 'ae1e99fcefd534ed978cdeb8326f08030c96e28b7a81ffcbc98a857c84d14be1',
};

/** Only `foods:build` and `test:model` need the text tower. */
export const TEXT_WEIGHTS: ModelFile = {
  fileName: 'siglip2-base-text.weights',
  hubPath: `${SIGLIP_PATH}/model.safetensors`,
  byteRanges: [{ start: 0, end: VISION_TOWER_START }],
  sha256: 'fecef132c2bc721ec362f3cac838f27c5eaa4dd168a8655a71cb7185dec56ddd',
};

export const TOKENIZER: ModelFile = {
  fileName: 'siglip2-base-tokenizer.json',
  hubPath: `${SIGLIP_PATH}/tokenizer.json`,
  byteRanges: [{ start: 0, end: 34_363_039 }],
  sha256: 'cb9140fae3ac5122c972d37adf83e1248471a38147ad76f8215c8872c6fd8322',
};

export function getByteCount(file: ModelFile): number {
  return file.byteRanges.reduce((total, { start, end }) => total + end - start, 0);
}

/** Converts an offset in the published file to the offset of the same byte in the local file. */
export function getLocalOffset(file: ModelFile, publishedOffset: number): number {
  return file.byteRanges.reduce(
    (total, { start, end }) => total + Math.max(0, Math.min(end, publishedOffset) - start),
    0,
  );
}
