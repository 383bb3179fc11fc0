import type { PetSituation } from '@meal-logging/domain/pet';
import type { TFunction } from 'i18next';
import type { PetExpression } from './pet-face';
import type { PetStore } from './pet-store';

const EXPRESSIONS: Record<PetSituation | 'tapped', PetExpression> = {
  accessoryWorn: 'excited',
  accessoryUnlocked: 'excited',
  levelUp: 'excited',
  streakReward: 'laughing',
  dailyReward: 'laughing',
  introduction: 'content',
  firstMeal: 'excited',
  welcomeBack: 'excited',
  night: 'sleepy',
  emptyMorning: 'content',
  emptyMidday: 'curious',
  emptyEvening: 'content',
  beforeLunch: 'content',
  beforeDinner: 'content',
  afterDinner: 'winking',
  tapped: 'laughing',
};

export interface PetSpeech {
  line: string;
  expression: PetExpression;
}

/** With `tapIndex`, the pet answers that tap instead of commenting on the diary. */
export function selectPetSpeech(store: PetStore, t: TFunction, tapIndex?: number): PetSpeech {
  const situation = tapIndex === undefined ? store.situation : 'tapped';
  const accessoryId = store.celebration?.unlockedAccessoryId;
  const accessory = accessoryId ? t(`pet.accessories.names.${accessoryId}`).toLowerCase() : '';
  const lines = t(`pet.lines.${situation}`, { returnObjects: true, accessory });
  return {
    line: lines[(tapIndex ?? store.lineIndex) % lines.length] ?? lines[0],
    expression: EXPRESSIONS[situation],
  };
}
