import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { RemotePhoto } from '../ui/RemotePhoto';

/** A photo on our server, or one that is on this device. */
export type ShownPhoto = { key: string; blurhash?: string } | { uri: string };

interface Props {
  photo: ShownPhoto;
  shownWidth: number;
  fit: 'cover' | 'contain';
  isPublic?: boolean;
}

const fillFrame = { width: '100%', height: '100%' } as const;

/** Fills its parent. */
export function AnyPhoto({ photo, ...props }: Props): ReactNode {
  if ('key' in photo) return <RemotePhoto {...props} photo={photo} style={styles.frame} />;
  return (
    <View aria-hidden style={styles.frame}>
      <Image
        source={photo}
        contentFit={props.fit}
        // A disk cache would hold a private photo a second time.
        cachePolicy="memory"
        // iOS would decode each picked photo whole for its tile: 400 MB for eight of 12 megapixels.
        enforceEarlyResizing={props.fit === 'cover'}
        accessibilityLabel=""
        style={fillFrame}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, pointerEvents: 'none', backgroundColor: 'transparent' },
});
