import type { Photo } from '@marketplace/contract/media';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLocale } from '../../lib/i18n';
import { PhotoViewer } from '../photos/PhotoViewer';
import { RemotePhoto } from '../ui/RemotePhoto';
import { Touchable } from '../ui/Touchable';

/** Square pages with dots. A tap opens the photo at full size. */
export function Gallery({
  photos,
  isPublic,
}: {
  photos: readonly Photo[];
  isPublic?: boolean;
}): ReactNode {
  const { t } = useLocale();
  const [side, setSide] = useState(0);
  const [page, setPage] = useState(0);
  const [enlarged, setEnlarged] = useState<number>();
  if (photos.length === 0) return null;

  return (
    // A screen under another is laid out with no width.
    <View
      style={styles.square}
      onLayout={({ nativeEvent }) => setSide(nativeEvent.layout.width || side)}
    >
      {side > 0 && (
        <ScrollView
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          onScroll={({ nativeEvent }) => setPage(Math.round(nativeEvent.contentOffset.x / side))}
        >
          {photos.map((photo, index) => (
            <Touchable
              key={photo.key}
              aria-label={t('deals.enlargePhoto', { number: index + 1, total: photos.length })}
              onPress={() => setEnlarged(index)}
            >
              <RemotePhoto
                photo={photo}
                shownWidth={side}
                isPublic={isPublic}
                style={{ width: side, height: side }}
              />
            </Touchable>
          ))}
        </ScrollView>
      )}
      {photos.length > 1 && (
        <View aria-hidden style={styles.dots}>
          {photos.map(({ key }, index) => (
            <View key={key} style={styles.dot(index === page)} />
          ))}
        </View>
      )}
      {enlarged !== undefined && (
        <PhotoViewer
          photos={photos}
          startAt={enlarged}
          isPublic={isPublic}
          onClose={() => setEnlarged(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  square: { aspectRatio: 1, borderRadius: theme.radius.box, overflow: 'hidden' },
  dots: {
    position: 'absolute',
    bottom: theme.space.md,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: theme.space.xs,
    padding: theme.space.xs,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.scrim,
    pointerEvents: 'none',
  },
  dot: (active: boolean) => ({
    width: active ? 20 : 8,
    height: 8,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.onScrim,
    opacity: active ? 1 : 0.5,
  }),
}));
