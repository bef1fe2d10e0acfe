import { photoLimits, type Photo } from '@marketplace/contract/media';
import type { Text } from '@marketplace/contract/texts';
import { randomId } from '../randomId';
import type { PhotoFile, PickedFile } from './photoFile';

/** What a draft remembers of a photo. Its file lies on the shelf under `id`. */
export interface SavedPhoto {
  id: string;
  name?: string;
  resized: boolean;
  /** The upload's Idempotency-Key. */
  uploadKey: string;
  uploaded?: Photo;
  /** Absent for a photo that came from a record, which keeps it alive. */
  uploadedAt?: number;
}

export type TileState =
  'restoring' | 'picked' | 'resizing' | 'queued' | 'uploading' | 'failed' | 'done';

export interface PhotoTile extends SavedPhoto {
  state: TileState;
  file?: PhotoFile;
  progress: number;
  failures: number;
  /** Why the last try failed. */
  problem?: string;
}

export interface Refusal {
  name?: string;
  reason: Text | string;
}

export function pickedTile({ name, ...file }: PickedFile): PhotoTile {
  const saved = { id: randomId(), name, resized: false, uploadKey: randomId() };
  return { ...restoredTile(saved), state: 'picked', file };
}

export function restoredTile(saved: SavedPhoto): PhotoTile {
  return { ...saved, state: 'restoring', progress: 0, failures: 0 };
}

export function attachedTile(uploaded: Photo): PhotoTile {
  const saved = { id: randomId(), resized: true, uploadKey: randomId(), uploaded };
  return { ...restoredTile(saved), state: 'done' };
}

export function savedPhoto(tile: PhotoTile): SavedPhoto {
  const { id, name, resized, uploadKey, uploaded, uploadedAt } = tile;
  return { id, name, resized, uploadKey, uploaded, uploadedAt };
}

/** The step that a tile with a file needs next. */
export function nextState({ resized, uploaded }: SavedPhoto): TileState {
  if (uploaded) return 'done';
  return resized ? 'queued' : 'picked';
}

const hourMs = 3_600_000;

/** Whether the server has swept this upload away, or is within an hour of doing so. */
export function isStale({ uploadedAt }: SavedPhoto): boolean {
  return (
    uploadedAt !== undefined && Date.now() - uploadedAt > (photoLimits.unattachedHours - 1) * hourMs
  );
}

/** The old Idempotency-Key would only bring back the photo that is gone. */
export function freshUpload(): Partial<PhotoTile> {
  return { state: 'queued', uploadKey: randomId(), uploaded: undefined, uploadedAt: undefined };
}
