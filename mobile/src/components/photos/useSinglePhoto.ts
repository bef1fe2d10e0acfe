import type { Photo } from '@marketplace/contract/media';
import { useLocale } from '../../lib/i18n';
import { useObservable } from '../../lib/observable';
import type { PhotoSource } from '../../lib/photos/photoFile';
import { usePhotos } from './usePhotos';
import { usePicker, type PickerTrouble } from './usePicker';

export interface SinglePhoto {
  /** Gives the uploaded photo, or nothing if the person backs out or it fails. */
  pick: (source: PhotoSource) => Promise<Photo | undefined>;
  busy: boolean;
  /** Why the last photo did not arrive. Show both with `<PhotoProblem {...single} />`. */
  problem: string | undefined;
  trouble: PickerTrouble | undefined;
}

/** Picks, resizes and uploads one photo, such as a logo or a chat image. */
export function useSinglePhoto(): SinglePhoto {
  const { t } = useLocale();
  const queue = usePhotos();
  const picker = usePicker();
  const { tiles, refusals } = useObservable(queue.photos.state);

  async function pick(source: PhotoSource): Promise<Photo | undefined> {
    const files = await picker.pick(source, 1);
    if (files.length === 0) return undefined;
    const { photos } = queue;
    photos.reset();
    photos.add(files);
    await queue.keys();
    const [tile] = photos.tiles;
    if (tile?.uploaded) photos.reset();
    // Nobody is waiting for it any more, so it must not go on trying.
    else if (tile) photos.refuse(tile.id, tile.problem ?? t('app.needsConnection'));
    return tile?.uploaded;
  }

  const reason = refusals[0]?.reason;
  const problem = typeof reason === 'object' ? t(reason) : reason;
  return { pick, busy: tiles.length > 0, problem, trouble: picker.trouble };
}
