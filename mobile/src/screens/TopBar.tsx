import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { Heading } from '../components/ui/AppText';
import { Logo } from '../components/ui/Avatar';
import { IconButton } from '../components/ui/Button';
import { useLargeText } from '../components/ui/largeText';
import { Row } from '../components/ui/Stack';
import { OfflineBanner } from '../components/ui/States';
import { useLocale } from '../lib/i18n';
import { titleOf, type TitleOptions } from './options';

interface Props {
  options: TitleOptions;
  /** Without it, the logo takes the back control's place. */
  onBack?: () => void;
  /** Icon buttons on the right. */
  children?: ReactNode;
}

export function TopBar({ options, onBack, children }: Props): ReactNode {
  const locale = useLocale();
  const { top } = useSafeAreaInsets();
  const isLarge = useLargeText();
  return (
    <View role="banner" style={styles.bar(top)}>
      <Row gap="xs" style={styles.row}>
        {onBack ? (
          <IconButton icon="chevron-back" label={locale.t('app.back')} onPress={onBack} />
        ) : (
          <View style={styles.logo}>
            <Logo size={32} />
          </View>
        )}
        <Heading
          aria-level={1}
          size="heading"
          numberOfLines={isLarge ? 2 : 1}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {titleOf(options, locale)}
        </Heading>
        {children}
      </Row>
      <OfflineBanner />
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  bar: (top: number) => ({
    paddingTop: top,
    paddingLeft: runtime.insets.left,
    paddingRight: runtime.insets.right,
    backgroundColor: theme.colors.background,
  }),
  row: { minHeight: 56, paddingVertical: theme.space.xs, paddingHorizontal: theme.space.sm },
  logo: { paddingHorizontal: theme.space.sm },
  title: { flex: 1 },
}));
