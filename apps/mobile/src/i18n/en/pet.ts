export const pet = {} as const;
