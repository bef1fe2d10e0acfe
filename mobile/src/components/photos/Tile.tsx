import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLocale } from '../../lib/i18n';
import { showsOriginals } from '../../lib/photos/file';
import type { PhotoTile } from '../../lib/photos/tiles';
import type { UploadQueue } from '../../lib/photos/uploadQueue';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { AnyPhoto, type ShownPhoto } from './AnyPhoto';

/** The device's own copy shows at once and offline. */
export function shownPhoto({ file, uploaded, state }: PhotoTile): ShownPhoto | undefined {
  if (state === 'restoring') return undefined;
  return file ? { uri: file.uri } : uploaded;
}

interface Props {
  tile: PhotoTile;
  index: number;
  side: number;
  queue: UploadQueue;
  isPublic: boolean | undefined;
  onEnlarge: (index: number) => void;
}

export const Tile = memo(function Tile(props: Props): ReactNode {
  const { tile, index, side, queue, isPublic, onEnlarge } = props;
  const { t } = useLocale();
  const number = index + 1;
  const photo = (tile.resized || showsOriginals) && shownPhoto(tile);
  const failed = tile.state === 'failed';
  const underWay = !failed && !tile.uploaded;
  const percent = tile.state === 'uploading' ? Math.round(tile.progress * 100) : 0;

  return (
    <View style={styles.tile(side)}>
      <View style={styles.picture(underWay)}>
        {photo && <AnyPhoto photo={photo} isPublic={isPublic} shownWidth={side} fit="cover" />}
      </View>
      <Touchable
        aria-label={t(failed ? 'photos.retry' : 'photos.enlarge', { number })}
        style={styles.face(failed)}
        onPress={() => (failed ? queue.retry(tile.id) : onEnlarge(index))}
      >
        {failed && (
          <>
            <Icon name="refresh" color="onScrim" />
            <AppText size="small" color="onScrim" centered maxFontSizeMultiplier={1.2}>
              {t('app.retry')}
            </AppText>
          </>
        )}
      </Touchable>
      <View style={styles.foot}>
        {index === 0 && !failed && (
          <View style={styles.cover}>
            <AppText size="caption" bold color="onScrim" maxFontSizeMultiplier={1.2}>
              {t('photos.cover')}
            </AppText>
          </View>
        )}
        {underWay && (
          <View
            accessible
            role="progressbar"
            aria-label={t('photos.uploading', { number })}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
          >
            <View style={[styles.sent, { width: `${Math.max(6, percent)}%` }]} />
          </View>
        )}
      </View>
      <Touchable
        aria-label={t('photos.remove', { number })}
        style={styles.remove}
        onPress={() => queue.photos.remove(tile.id)}
      >
        <View style={styles.disc}>
          <Icon name="close" size={18} color="onScrim" />
        </View>
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  tile: (side: number) => ({
    width: side,
    height: side,
    borderRadius: theme.radius.box,
    backgroundColor: theme.colors.surface,
  }),
  picture: (faint: boolean) => ({
    flex: 1,
    overflow: 'hidden',
    borderRadius: theme.radius.box,
    opacity: faint ? 0.6 : 1,
  }),
  face: (failed: boolean) => ({
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: theme.space.md,
    borderRadius: theme.radius.box,
    backgroundColor: failed ? theme.colors.scrim : 'transparent',
  }),
  foot: {
    position: 'absolute',
    left: theme.space.xs,
    right: theme.space.xs,
    bottom: theme.space.xs,
    gap: theme.space.xs,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
  cover: {
    paddingHorizontal: theme.space.sm,
    paddingVertical: 2,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.scrim,
  },
  track: {
    alignSelf: 'stretch',
    height: 6,
    overflow: 'hidden',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.scrim,
  },
  sent: { height: '100%', backgroundColor: theme.colors.accent },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    padding: theme.space.xs,
  },
  disc: {
    padding: theme.space.xs,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.scrim,
  },
}));
