import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { Color, FontSize } from '../../styles/themes';

export interface AppTextProps extends TextProps {
  size?: FontSize;
  color?: Color;
  bold?: boolean;
  centered?: boolean;
}

export function AppText({
  size = 'body',
  color = 'text',
  bold = false,
  centered = false,
  style,
  ...props
}: AppTextProps): ReactNode {
  return <Text {...props} style={[styles.text(size, color, bold, centered), style]} />;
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
  text: (size: FontSize, color: Color, bold: boolean, centered: boolean) => ({
    color: theme.colors[color],
    fontFamily: bold ? theme.fonts.bold : theme.fonts.regular,
    fontSize: theme.fontSize[size],
    lineHeight: Math.round(theme.fontSize[size] * 1.35),
    textAlign: centered ? 'center' : undefined,
    flexShrink: 1,
  }),
}));
