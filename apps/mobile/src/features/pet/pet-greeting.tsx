import type { ReactNode } from 'react';

export function PetGreeting(): ReactNode {
  return null;
}
