/** Ordered by `level`. The pet wears one accessory in each `position`. */
export const ACCESSORIES = [
  { id: 'scarf', level: 2, position: 'neck' },
  { id: 'glasses', level: 3, position: 'face' },
  { id: 'sunHat', level: 4, position: 'head' },
  { id: 'apron', level: 5, position: 'body' },
  { id: 'spoon', level: 7, position: 'hand' },
  { id: 'bowTie', level: 9, position: 'neck' },
  { id: 'chefHat', level: 12, position: 'head' },
  { id: 'daisies', level: 15, position: 'head' },
] as const;

export type Accessory = (typeof ACCESSORIES)[number];
export type AccessoryId = Accessory['id'];

export function findLatestAccessory(level: number): Accessory | undefined {
  return ACCESSORIES.findLast((accessory) => accessory.level <= level);
}

/** `selectedIds` is null until the user has chosen; the pet then wears its latest accessory. */
export function listWornAccessories(selectedIds: readonly string[] | null, level: number): AccessoryId[] {
  const ids = selectedIds ?? [findLatestAccessory(level)?.id];
  return ACCESSORIES.filter((accessory) => accessory.level <= level && ids.includes(accessory.id)).map(
    ({ id }) => id,
  );
}

export function toggleAccessory(wornIds: readonly AccessoryId[], accessory: Accessory): AccessoryId[] {
  const otherIds = ACCESSORIES.filter(
    ({ id, position }) => wornIds.includes(id) && position !== accessory.position,
  ).map(({ id }) => id);
  return wornIds.includes(accessory.id) ? otherIds : [...otherIds, accessory.id];
}
