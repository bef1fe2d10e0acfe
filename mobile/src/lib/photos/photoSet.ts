import { photoLimits, type Photo } from '@marketplace/contract/media';
import { text, type Text } from '@marketplace/contract/texts';
import { observable, type Observable } from '../observable';
import { releaseFile } from './file';
import type { PhotoShelf, PickedFile } from './photoFile';
import {
  attachedTile,
  pickedTile,
  restoredTile,
  savedPhoto,
  type PhotoTile,
  type Refusal,
  type SavedPhoto,
} from './tiles';

export interface PhotoSetState {
  tiles: readonly PhotoTile[];
  /** The files that were turned away since the last pick, each with its cause. */
  refusals: readonly Refusal[];
}

/** How a draft keeps its photos. Without this they last as long as their screen. */
export interface PhotoKeeping {
  shelf: PhotoShelf;
  saved: SavedPhoto[];
  save: (photos: SavedPhoto[]) => void;
  /** Runs `pick`, and remembers meanwhile whose photos those are. */
  whilePicking: (pick: () => Promise<void>) => Promise<void>;
}

/** The photos of one form, cover first. An `UploadQueue` brings them to the server. */
export class PhotoSet {
  readonly state: Observable<PhotoSetState>;
  private lastSaved: string;
  /** Settles once the picked originals are on the shelf. */
  shelved: Promise<unknown> = Promise.resolve();

  constructor(readonly keeping?: PhotoKeeping) {
    const saved = keeping?.saved ?? [];
    this.state = observable<PhotoSetState>({ tiles: saved.map(restoredTile), refusals: [] });
    this.lastSaved = JSON.stringify(saved);
  }

  get tiles(): readonly PhotoTile[] {
    return this.state.get().tiles;
  }

  get refusals(): readonly Refusal[] {
    return this.state.get().refusals;
  }

  get room(): number {
    return photoLimits.perRecord - this.tiles.length;
  }

  find(id: string): PhotoTile | undefined {
    return this.tiles.find((tile) => tile.id === id);
  }

  add(files: PickedFile[]): void {
    if (files.length === 0) return;
    const added = files.slice(0, this.room).map(pickedTile);
    const surplus = files.slice(this.room);
    surplus.forEach(releaseFile);
    const reason = text('media.tooMany', { max: photoLimits.perRecord });

    // The originals go on the shelf first, so that closing the app now loses none of them.
    const copies = added.map(({ id, file }) => file && this.keeping?.shelf.put(id, file));
    this.shelved = Promise.allSettled([this.shelved, ...copies]);
    this.publish({
      tiles: [...this.tiles, ...added],
      refusals: surplus.map(({ name }) => ({ name, reason })),
    });
  }

  /** Starts over, with photos that a record already holds or with none. */
  reset(attached: readonly Photo[] = []): void {
    this.replace({ tiles: attached.map(attachedTile), refusals: [] });
  }

  remove(id: string): void {
    this.replace({ tiles: this.without(id), refusals: [] });
  }

  refuse(id: string, reason: Text | string): void {
    const tile = this.find(id);
    if (!tile) return;
    const refusals = [...this.refusals, { name: tile.name, reason }];
    this.replace({ tiles: this.without(id), refusals });
  }

  move(from: number, to: number): void {
    const tiles = [...this.tiles];
    tiles.splice(to, 0, ...tiles.splice(from, 1));
    this.publish({ tiles, refusals: this.refusals });
  }

  update(id: string, changes: Partial<PhotoTile>): void {
    const tiles = this.tiles.map((tile) => (tile.id === id ? { ...tile, ...changes } : tile));
    this.publish({ tiles, refusals: this.refusals });
  }

  private without(id: string): PhotoTile[] {
    return this.tiles.filter((tile) => tile.id !== id);
  }

  private replace(state: PhotoSetState): void {
    const dropped = this.tiles.filter((tile) => !state.tiles.includes(tile));
    this.publish(state);
    for (const { file } of dropped) if (file) releaseFile(file);
    // A file that cannot be deleted now goes with the next one.
    this.shelved = this.shelved
      .then(() => this.keeping?.shelf.keepOnly(this.tiles.map(({ id }) => id)))
      .catch(() => undefined);
  }

  private publish(state: PhotoSetState): void {
    const saved = state.tiles.map(savedPhoto);
    const written = JSON.stringify(saved);
    if (written !== this.lastSaved) this.keeping?.save(saved);
    this.lastSaved = written;
    this.state.set(state);
  }
}
