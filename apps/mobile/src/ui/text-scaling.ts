import { useWindowDimensions } from 'react-native';

/** A phone applies its text size setting to `fontSize` itself. */
export function convertToScalableLength(points: number, _maxScale: number): number {
  return points;
}

/** Compares the window's width with `points` multiplied by the user's text scale. */
export function useIsNarrowerThan(points: number): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < points * fontScale;
}
