import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { fontSizes, type Color, type FontSize } from '../../styles/themes';
import { mostGrowthOf, scalable } from '../../styles/type';

export interface AppTextProps extends TextProps {
  size?: FontSize;
  color?: Color;
  bold?: boolean;
  centered?: boolean;
  maxFontSizeMultiplier?: number;
}

export function AppText({
  size = 'body',
  color = 'text',
  bold = false,
  centered = false,
  maxFontSizeMultiplier: mostGrowth = mostGrowthOf(fontSizes[size]),
  style,
  ...props
}: AppTextProps): ReactNode {
  return (
    <Text
      {...props}
      maxFontSizeMultiplier={mostGrowth}
      style={[styles.text(color, bold, centered), styles.sized(fontSizes[size], mostGrowth), style]}
    />
  );
}

/** Heads a part of a screen. The top bar holds the screen's own title. */
export function Heading(props: AppTextProps): ReactNode {
  return <AppText role="heading" aria-level={2} size="large" bold {...props} />;
}

/** Why something failed. A screen reader says it as soon as it appears. */
export function ErrorText({ children, ...props }: AppTextProps): ReactNode {
  if (!children) return null;
  return (
    <AppText role="alert" aria-live="polite" size="small" color="danger" {...props}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create((theme) => ({
  text: (color: Color, bold: boolean, centered: boolean) => ({
    color: theme.colors[color],
    fontFamily: bold ? theme.fonts.bold : theme.fonts.regular,
    textAlign: centered ? 'center' : undefined,
    flexShrink: 1,
    // As on a phone, a long word breaks instead of widening its box.
    _web: { minWidth: 0, maxWidth: '100%' },
  }),
  sized: (fontSize: number, mostGrowth: number) => {
    const lineHeight = Math.round(fontSize * 1.35);
    return {
      fontSize,
      lineHeight,
      _web: {
        fontSize: scalable(fontSize, mostGrowth),
        lineHeight: scalable(lineHeight, mostGrowth),
      },
    };
  },
}));
