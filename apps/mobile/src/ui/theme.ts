import { StyleSheet, useColorScheme } from 'react-native';
import { convertToScalableLength, useIsNarrowerThan } from './text-scaling';

const lightColors = {
  background: '#F7F5EE',
  surface: '#FFFFFF',
  text: '#1F2A24',
  textMuted: '#5C6B62',
  primary: '#2F6B4F',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E3EFE6',
  carbs: '#B7811F',
  protein: '#3A7CA5',
  fat: '#8668B3',
  attention: '#8A5A00',
  attentionContainer: '#F8EBCF',
  track: '#ECEAE1',
  trackThumb: '#FFFFFF',
  outline: '#CFCDC2',
  scrim: '#12181499',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  background: '#121814',
  surface: '#1C2520',
  text: '#ECF1EC',
  textMuted: '#A3B1A8',
  primary: '#7FC39B',
  onPrimary: '#121814',
  primaryContainer: '#24382D',
  carbs: '#E0B25A',
  protein: '#74B2D8',
  fat: '#B49BDD',
  attention: '#E8BC6A',
  attentionContainer: '#38301C',
  track: '#2B352F',
  trackThumb: '#121814',
  outline: '#47554C',
  scrim: '#000000B3',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { field: 14, tile: 18, card: 22, pill: 999 } as const;
export const fonts = {
  medium: 'Nunito_500Medium',
  bold: 'Nunito_700Bold',
  extraBold: 'Nunito_800ExtraBold',
} as const;
export const MIN_TOUCH_SIZE = 44;
const MAX_CONTENT_WIDTH = 520;
/** The window width, in units of the text scale, below which side-by-side content no longer fits. */
const MIN_ROW_LAYOUT_WIDTH = 280;

/** How far text grows with the user's text size setting. */
export const maxTextScale = {
  content: 2,
  /** A header or footer does not scroll, so all of its growth is taken from the content. */
  bar: 1.4,
  /** Text inside a chart, a calendar or another shape of a fixed size. */
  graphic: 1.3,
} as const;

/** Large styles grow less than body text, as those of iOS and Android do. */
export const typography = {
  hero: { fontFamily: fonts.extraBold, fontSize: 40, maxScale: 1.2 },
  display: { fontFamily: fonts.extraBold, fontSize: 28, maxScale: 1.5 },
  title: { fontFamily: fonts.extraBold, fontSize: 20, maxScale: 1.8 },
  heading: { fontFamily: fonts.extraBold, fontSize: 17, maxScale: 2 },
  label: { fontFamily: fonts.bold, fontSize: 16, maxScale: 2 },
  body: { fontFamily: fonts.medium, fontSize: 16, maxScale: 2 },
  captionBold: { fontFamily: fonts.bold, fontSize: 14, maxScale: 2 },
  caption: { fontFamily: fonts.medium, fontSize: 14, maxScale: 2 },
  footnote: { fontFamily: fonts.bold, fontSize: 12, maxScale: 2 },
} as const;

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  stack: { gap: spacing.md },
  tightStack: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  topRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  wrap: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', columnGap: spacing.sm },
  spread: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  column: {
    width: '100%',
    maxWidth: convertToScalableLength(MAX_CONTENT_WIDTH, maxTextScale.content),
    alignSelf: 'center',
  },
});

/** True when the text is so large for the window that rows must become columns. */
export function useIsLargeText(): boolean {
  return useIsNarrowerThan(MIN_ROW_LAYOUT_WIDTH);
}

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}

/** Returns a hook that selects between two style sheets, each built once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles(): Styles {
    return useColors() === darkColors ? darkStyles : lightStyles;
  };
}
