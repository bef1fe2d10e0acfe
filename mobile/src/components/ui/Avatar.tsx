import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import logo from '../../../assets/logo.png';
import { AppText } from './AppText';
import { RemotePhoto } from './RemotePhoto';

interface Props {
  name: string;
  /** A store's logo. Without one, the name's initials stand in. */
  logoKey?: string | null;
  size?: number;
}

export function Avatar({ name, logoKey, size = 44 }: Props): ReactNode {
  if (logoKey)
    return (
      <RemotePhoto
        isPublic
        photo={{ key: logoKey }}
        shownWidth={size}
        style={styles.circle(size)}
      />
    );
  // The first and the last word, which passes over a "de" or an "&".
  const [first = '', ...others] = name.split(/\s+/);
  const initials = [first, ...others.slice(-1)].map((word) => [...word][0]);
  return (
    <View aria-hidden style={styles.circle(size)}>
      <AppText bold size={size > 64 ? 'display' : 'body'} maxFontSizeMultiplier={1}>
        {initials.join('').toUpperCase()}
      </AppText>
    </View>
  );
}

export function Logo({ size }: { size: number }): ReactNode {
  return <Image aria-hidden source={logo} style={{ width: size, height: size }} />;
}

const styles = StyleSheet.create((theme) => ({
  circle: (size: number) => ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.surface,
  }),
}));
