import { largestCount } from '@marketplace/contract/limits';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLocale } from '../../lib/i18n';
import { useTextScale } from '../../lib/textScale';
import type { Color } from '../../styles/themes';
import { AppText } from './AppText';
import { Icon } from './Icon';

const tones = {
  /** It is the reader's turn. */
  attention: { fill: 'accent', ink: 'onAccent' },
  neutral: { fill: 'surface', ink: 'text' },
  success: { fill: 'surface', ink: 'success' },
  danger: { fill: 'surface', ink: 'danger' },
  muted: { fill: 'surface', ink: 'muted' },
} satisfies Record<string, { fill: Color; ink: Color }>;

export type Tone = keyof typeof tones;

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactNode {
  const scale = useTextScale();
  return (
    <View style={styles.badge(tones[tone].fill, scale)}>
      <AppText size="small" bold centered color={tones[tone].ink}>
        {label}
      </AppText>
    </View>
  );
}

export function countLabel(count: number): string {
  return count > largestCount ? `${largestCount}+` : String(count);
}

/** Nothing at zero. */
export function CountBadge({ count = 0 }: { count?: number }): ReactNode {
  return count > 0 && <Badge label={countLabel(count)} tone="attention" />;
}

/** A count on the top right of the icon that it shares a parent with. Nothing at zero. */
export function CornerCount({ count }: { count: number }): ReactNode {
  if (count === 0) return null;
  return (
    <View aria-hidden style={styles.corner}>
      <AppText size="caption" bold centered color="onAccent" maxFontSizeMultiplier={1.2}>
        {countLabel(count)}
      </AppText>
    </View>
  );
}

export function VerifiedBadge(): ReactNode {
  const { t } = useLocale();
  return <Icon name="checkmark-circle" size={18} color="tint" label={t('app.verified')} />;
}

const styles = StyleSheet.create((theme) => ({
  corner: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 18,
    paddingHorizontal: theme.space.xs,
    paddingVertical: 1,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.accent,
    pointerEvents: 'none',
  },
  badge: (fill: Color, scale: number) => ({
    flexShrink: 1,
    minWidth: 24 * scale,
    paddingHorizontal: theme.space.sm * scale,
    paddingVertical: 2,
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors[fill],
  }),
}));
