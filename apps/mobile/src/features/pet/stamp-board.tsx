import type { ReactNode } from 'react';

export function StampBoard(): ReactNode {
  return null;
}
