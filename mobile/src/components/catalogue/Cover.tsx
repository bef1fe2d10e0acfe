import type { Photo } from '@marketplace/contract/media';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useTextScale } from '../../lib/textScale';
import { Icon } from '../ui/Icon';
import { RemotePhoto } from '../ui/RemotePhoto';

const tileWidth = 200;

/** A product's square picture, or an icon if it has none. */
export function Cover({ photo }: { photo: Photo | null }): ReactNode {
  // Larger text makes fewer and wider tiles.
  const shownWidth = tileWidth * useTextScale();
  if (photo) {
    return <RemotePhoto isPublic photo={photo} shownWidth={shownWidth} style={styles.square} />;
  }
  return (
    <View style={styles.square}>
      <Icon name="image-outline" size={32} color="muted" />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  square: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.box,
    backgroundColor: theme.colors.surface,
  },
}));
