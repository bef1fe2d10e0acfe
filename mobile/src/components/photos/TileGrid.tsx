import { useCallback, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import { useLocale } from '../../lib/i18n';
import type { PhotoTile } from '../../lib/photos/tiles';
import type { UploadQueue } from '../../lib/photos/uploadQueue';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';
import { Movable } from './Movable';
import { PhotoViewer } from './PhotoViewer';
import { shownPhoto, Tile } from './Tile';

interface Props {
  tiles: readonly PhotoTile[];
  queue: UploadQueue;
  isPublic: boolean | undefined;
}

const fourColumnsFrom = 480;

/** A form's photos. They are reordered by dragging, or with the buttons of the viewer. */
export function TileGrid({ tiles, queue, isPublic }: Props): ReactNode {
  const { t } = useLocale();
  const { space, size } = useUnistyles().theme;
  const expectedWidth = Math.min(useWindowDimensions().width, size.form) - 2 * space.lg;
  const [width, setWidth] = useState(expectedWidth);
  const [enlarged, setEnlarged] = useState<number>();
  const columns = width < fourColumnsFrom ? 3 : 4;
  const pitch = Math.floor((width + space.sm) / columns);

  const move = useCallback((from: number, to: number) => queue.photos.move(from, to), [queue]);

  function actions(index: number, show: (index: number) => void): ReactNode {
    const moveTo = (place: number) => (): void => {
      move(index, place);
      show(place);
    };
    return (
      <>
        <Button
          compact
          kind="link"
          label={t('photos.moveEarlier')}
          disabled={index === 0}
          onPress={moveTo(index - 1)}
        />
        <Button
          compact
          kind="outline"
          label={t(index === 0 ? 'photos.cover' : 'photos.makeCover')}
          onPress={moveTo(0)}
        />
        <Button
          compact
          kind="link"
          label={t('photos.moveLater')}
          disabled={index === tiles.length - 1}
          onPress={moveTo(index + 1)}
        />
      </>
    );
  }

  return (
    <Row wrap onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      {tiles.map((tile, index) => (
        <Movable key={tile.id} {...{ index, columns, pitch }} onMove={move}>
          <Tile
            {...{ tile, index, queue, isPublic }}
            side={pitch - space.sm}
            onEnlarge={setEnlarged}
          />
        </Movable>
      ))}
      {enlarged !== undefined && (
        <PhotoViewer
          photos={tiles.flatMap((tile) => shownPhoto(tile) ?? [])}
          startAt={enlarged}
          isPublic={isPublic}
          actions={tiles.length > 1 ? actions : undefined}
          onClose={() => setEnlarged(undefined)}
        />
      )}
    </Row>
  );
}
