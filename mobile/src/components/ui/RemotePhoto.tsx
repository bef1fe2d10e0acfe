import { Image, type ImageSource } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { Platform, View, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { imageUrl, thumbnailWidthFor } from '../../lib/imageUrl';
import { useOnline } from '../../lib/online';
import { usePrivateImage } from '../../lib/privateImages';
import { Icon } from './Icon';

interface Props {
  photo: { key: string; blurhash?: string };
  /** About how many points wide it is shown, which picks the thumbnail. `Infinity` is the full photo. */
  shownWidth: number;
  /** A product's photo or a logo, which needs no token and which the browser may cache. */
  isPublic?: boolean;
  /** Leave it out where text beside the photo says the same. */
  label?: string;
  fit?: 'cover' | 'contain';
  /** Gives the photo its size and shape. */
  style?: StyleProp<ViewStyle>;
}

/** A photo from our server: its blurhash, then an image of the size shown. */
export function RemotePhoto(props: Props): ReactNode {
  const width = thumbnailWidthFor(props.shownWidth);
  return props.isPublic ? (
    <Picture {...props} source={{ uri: imageUrl(props.photo.key, width) }} />
  ) : (
    <PrivatePicture {...props} width={width} />
  );
}

function PrivatePicture({ width, ...props }: Props & { width: number | undefined }): ReactNode {
  return <Picture {...props} source={usePrivateImage(props.photo.key, width)} />;
}

// expo-image ignores Unistyles' styles, so a view around it takes them.
const fillFrame = { width: '100%', height: '100%' } as const;

// On the web, expo-image's fade can end with neither the photo nor its blurhash in sight.
const fadeMs = Platform.OS === 'web' ? undefined : 120;

function Picture({
  photo,
  source,
  label,
  fit = 'cover',
  style,
}: Props & { source: ImageSource | undefined }): ReactNode {
  // An image never tries again by itself, so one that failed is made anew when the connection returns.
  const [failedKey, setFailedKey] = useState<string>();
  const waits = !useOnline() && failedKey === photo.key;
  return (
    <View
      style={[styles.frame, style]}
      {...(label && { accessible: true, role: 'img', 'aria-label': label })}
    >
      <View aria-hidden style={fillFrame}>
        <Image
          key={String(waits)}
          source={waits ? undefined : source}
          onError={() => setFailedKey(photo.key)}
          onLoad={() => setFailedKey(undefined)}
          placeholder={
            photo.blurhash ? { blurhash: photo.blurhash, width: 16, height: 16 } : undefined
          }
          placeholderContentFit="cover"
          contentFit={fit}
          recyclingKey={photo.key}
          transition={fadeMs}
          accessibilityLabel=""
          style={fillFrame}
        />
      </View>
    </View>
  );
}

/** The square picture that leads a row. */
export function Thumbnail({
  photo,
  isPublic,
}: {
  photo: Props['photo'] | null;
  isPublic?: boolean;
}): ReactNode {
  if (photo)
    return (
      <RemotePhoto photo={photo} shownWidth={75} isPublic={isPublic} style={styles.thumbnail} />
    );
  return (
    <View style={[styles.frame, styles.thumbnail]}>
      <Icon name="image-outline" color="muted" />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.colors.surface,
  },
  thumbnail: {
    width: theme.size.thumbnail,
    height: theme.size.thumbnail,
    borderRadius: theme.radius.box,
  },
}));
