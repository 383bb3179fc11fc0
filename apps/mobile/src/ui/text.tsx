import { createContext, use, type ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { convertToScalableLength } from './text-scaling';
import { maxTextScale, typography, useColors, type ColorName } from './theme';

type TextVariant = keyof typeof typography;

interface TextProps extends Omit<NativeTextProps, 'maxFontSizeMultiplier'> {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  headingLevel?: 1 | 2;
  maxScale?: number;
}

/** Limits the scale of all text below it. */
export const MaxTextScaleContext = createContext<number>(maxTextScale.content);

export function useFont(
  variant: TextVariant,
  maxScale: number = Infinity,
): { fontStyle: TextStyle; maxFontSizeMultiplier: number } {
  const { fontFamily, fontSize, maxScale: variantMaxScale } = typography[variant];
  const maxFontSizeMultiplier = Math.min(maxScale, variantMaxScale, use(MaxTextScaleContext));
  return {
    fontStyle: { fontFamily, fontSize: convertToScalableLength(fontSize, maxFontSizeMultiplier) },
    maxFontSizeMultiplier,
  };
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  headingLevel,
  maxScale,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const { fontStyle, maxFontSizeMultiplier } = useFont(variant, maxScale);
  return (
    <NativeText
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...props}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[styles.text, { ...fontStyle, color: colors[color], textAlign: align }, style]}
    />
  );
}

// A browser would let a long word, such as an email address, overflow a centered column.
const styles = StyleSheet.create({ text: Platform.select({ web: { maxWidth: '100%' }, default: {} }) });
