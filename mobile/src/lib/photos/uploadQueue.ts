import type { Photo } from '@marketplace/contract/media';
import { text } from '@marketplace/contract/texts';
import { ApiError } from '../apiError';
import { onComeback, online } from '../online';
import { releaseFile } from './file';
import { PhotoRefused, type PhotoFile, type Transfer } from './photoFile';
import type { PhotoSet } from './photoSet';
import { prepareToShrink, shrinkPhoto } from './shrink';
import { freshUpload, isStale, nextState, type PhotoTile, type TileState } from './tiles';

export type Upload = (file: PhotoFile, uploadKey: string, transfer: Transfer) => Promise<Photo>;

const uploadsAtOnce = 3;
const firstRetryMs = 10_000;

/** Resizes a set's photos one by one and uploads them, for as long as it runs. */
export class UploadQueue {
  private run?: AbortController;
  private readonly transfers = new Map<string, AbortController>();
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(
    readonly photos: PhotoSet,
    private readonly upload: Upload,
  ) {}

  /** Returns what stops it. A form stops it on closing, so nothing is sent in another's session. */
  start(): () => void {
    const run = (this.run = new AbortController());
    const subscriptions = [
      this.photos.state.subscribe(() => this.advance()),
      onComeback(() => this.retry()),
    ];
    prepareToShrink();
    for (const tile of this.inState('restoring')) void this.restore(tile, run.signal);
    this.advance();

    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      run.abort();
      clearTimeout(this.retryTimer);
      for (const transfer of this.transfers.values()) transfer.abort();
      for (const tile of this.inState('resizing', 'uploading')) {
        this.photos.update(tile.id, { state: nextState(tile) });
      }
    };
  }

  /** Tries one failed photo again, or all of them. */
  retry(id?: string): void {
    for (const tile of this.inState('failed')) {
      if (id === undefined || id === tile.id) {
        this.photos.update(tile.id, { state: nextState(tile) });
      }
    }
    this.advance();
  }

  /** For photos that the server no longer has. False if this device lacks one of them too. */
  uploadAgain(keys: string[]): boolean {
    const gone = this.photos.tiles.filter(
      ({ uploaded }) => uploaded && keys.includes(uploaded.key),
    );
    for (const { id, file } of gone) {
      if (file) this.photos.update(id, freshUpload());
      else this.photos.refuse(id, text('media.gone'));
    }
    return gone.every(({ file }) => file);
  }

  /** Waits for the uploads. Gives their keys, or nothing if a photo failed or was turned away. */
  async keys(): Promise<string[] | undefined> {
    const refusedBefore = this.photos.refusals;
    this.renewStale();
    this.retry();
    while (this.isWorking()) await this.nextChange();

    const { tiles, refusals } = this.photos;
    const keys = tiles.flatMap(({ uploaded }) => uploaded?.key ?? []);
    const complete =
      keys.length === tiles.length && refusals.every((r) => refusedBefore.includes(r));
    return complete && !this.run?.signal.aborted ? keys : undefined;
  }

  private inState(...states: TileState[]): PhotoTile[] {
    return this.photos.tiles.filter(({ state }) => states.includes(state));
  }

  private isWorking(): boolean {
    const open = this.inState('restoring', 'picked', 'resizing', 'queued', 'uploading');
    return open.length > 0 && online.get() && this.run?.signal.aborted === false;
  }

  private async nextChange(): Promise<void> {
    let subscriptions: (() => void)[] = [];
    await new Promise<unknown>((resolve) => {
      subscriptions = [this.photos.state.subscribe(resolve), online.subscribe(resolve)];
    });
    for (const unsubscribe of subscriptions) unsubscribe();
  }

  private renewStale(): void {
    for (const { id, file } of this.inState('done').filter(isStale)) {
      if (file) this.photos.update(id, freshUpload());
    }
  }

  /** Starts at most one step. That changes a tile, which calls this again. */
  private advance(): void {
    const stopped = this.run?.signal;
    if (!stopped || stopped.aborted) return;
    for (const [id, transfer] of this.transfers) if (!this.photos.find(id)) transfer.abort();

    const [picked] = this.inState('picked');
    const [queued] = this.inState('queued');
    const mayUpload = online.get() && this.inState('uploading').length < uploadsAtOnce;
    if (picked?.file && this.inState('resizing').length === 0) {
      void this.resize(picked.id, picked.file, stopped);
    } else if (queued?.file && mayUpload) {
      void this.send(queued, queued.file, stopped);
    }
  }

  private async restore(tile: PhotoTile, stopped: AbortSignal): Promise<void> {
    const file = await this.photos.keeping?.shelf.get(tile.id).catch(() => undefined);
    if (stopped.aborted) return;
    if (!file && !tile.uploaded) return this.photos.refuse(tile.id, text('media.gone'));
    this.photos.update(tile.id, {
      file,
      state: nextState(tile),
      ...(file && isStale(tile) && freshUpload()),
    });
  }

  private async resize(id: string, original: PhotoFile, stopped: AbortSignal): Promise<void> {
    this.photos.update(id, { state: 'resizing' });
    try {
      const resized = await shrinkPhoto(original);
      await this.photos.shelved;
      if (stopped.aborted || !this.photos.find(id)) return releaseFile(resized);
      // A full disk costs the draft its copy, not the upload.
      const kept = await this.photos.keeping?.shelf.put(id, resized).catch(() => undefined);
      if (kept && kept.uri !== resized.uri) releaseFile(resized);
      if (stopped.aborted) return;
      this.photos.update(id, { file: kept ?? resized, resized: true, state: 'queued' });
      releaseFile(original);
    } catch (error) {
      if (!stopped.aborted) this.fail(id, error);
    }
  }

  private async send(
    { id, uploadKey }: PhotoTile,
    file: PhotoFile,
    stopped: AbortSignal,
  ): Promise<void> {
    const transfer = new AbortController();
    this.transfers.set(id, transfer);
    this.photos.update(id, { state: 'uploading', progress: 0, problem: undefined });
    try {
      const uploaded = await this.upload(file, uploadKey, {
        signal: transfer.signal,
        onProgress: (progress) => this.photos.update(id, { progress }),
      });
      if (stopped.aborted) return;
      this.photos.update(id, { state: 'done', uploaded, uploadedAt: Date.now(), failures: 0 });
    } catch (error) {
      if (!stopped.aborted) this.fail(id, error);
    } finally {
      if (this.transfers.get(id) === transfer) this.transfers.delete(id);
    }
  }

  private fail(id: string, error: unknown): void {
    if (error instanceof PhotoRefused) return this.photos.refuse(id, error.reason);
    const tile = this.photos.find(id);
    if (!tile) return;
    const problem = error instanceof ApiError ? error.message : undefined;
    this.photos.update(id, { state: 'failed', failures: tile.failures + 1, problem });
    // A poor connection comes back without the device ever having counted as offline.
    clearTimeout(this.retryTimer);
    this.retryTimer = setTimeout(
      () => this.retry(),
      firstRetryMs * 2 ** Math.min(tile.failures, 5),
    );
  }
}
