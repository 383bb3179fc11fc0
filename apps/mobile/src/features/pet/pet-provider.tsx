import type { ReactNode } from 'react';

export function PetProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
