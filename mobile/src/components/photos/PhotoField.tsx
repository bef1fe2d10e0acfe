import { photoLimits, photoList } from '@marketplace/contract/media';
import { useEffect, type ReactNode } from 'react';
import { z } from 'zod';
import { useLocale } from '../../lib/i18n';
import { useObservable } from '../../lib/observable';
import { useOnline } from '../../lib/online';
import type { PhotoSource } from '../../lib/photos/photoFile';
import type { Refusal } from '../../lib/photos/tiles';
import type { UploadQueue } from '../../lib/photos/uploadQueue';
import { AppText, ErrorText } from '../ui/AppText';
import { FieldFrame } from '../ui/FieldFrame';
import { Row } from '../ui/Stack';
import { PhotoProblem, PhotoSources } from './PhotoSources';
import { TileGrid } from './TileGrid';
import { usePicker } from './usePicker';

/** The schema of a `PhotoField`. */
export const photoTiles = photoList(z.string());

interface Props {
  /** From `usePhotos`. */
  queue: UploadQueue;
  /** One entry a photo, for the form's schema to count. `sendWithPhotos` has the real keys. */
  value: string[];
  onChange: (value: string[]) => void;
  error?: string;
  hint?: string;
  /** The photos that it started with are a product's. */
  isPublic?: boolean;
}

export function PhotoField({ queue, value, onChange, error, hint, isPublic }: Props): ReactNode {
  const { t } = useLocale();
  const isOnline = useOnline();
  const { photos } = queue;
  const { tiles, refusals } = useObservable(photos.state);
  const picker = usePicker();

  useEffect(() => {
    const ids = tiles.map(({ id }) => id);
    if (ids.join() !== value.join()) onChange(ids);
  }, [tiles, value, onChange]);

  function add(source: PhotoSource): void {
    const pick = async (): Promise<void> => photos.add(await picker.pick(source, photos.room));
    void (photos.keeping ? photos.keeping.whilePicking(pick) : pick());
  }

  function explain({ name, reason }: Refusal): string {
    const cause = typeof reason === 'string' ? reason : t(reason);
    return name ? t('photos.refused', { name, reason: cause }) : cause;
  }

  const label = t('photos.label');
  const failure = tiles.find(({ state }) => state === 'failed');
  const isWaiting = !isOnline && tiles.some(({ uploaded }) => !uploaded);
  return (
    <FieldFrame hideLabel label={label} error={error} hint={hint}>
      <Row spread>
        <AppText size="small" bold>
          {label}
        </AppText>
        <AppText size="small" color="muted" aria-live="polite">
          {t('photos.count', { number: tiles.length, total: photoLimits.perRecord })}
        </AppText>
      </Row>
      {tiles.length > 0 && <TileGrid tiles={tiles} queue={queue} isPublic={isPublic} />}
      {tiles.length < photoLimits.perRecord && (
        <PhotoSources large={tiles.length === 0} onPick={add} />
      )}
      <PhotoProblem trouble={picker.trouble} />
      <ErrorText>{refusals.map(explain).join('\n')}</ErrorText>
      {isWaiting ? (
        <AppText size="small">{t('photos.waitsForConnection')}</AppText>
      ) : (
        failure && <ErrorText>{`${t('photos.notUploaded')} ${failure.problem ?? ''}`}</ErrorText>
      )}
    </FieldFrame>
  );
}
