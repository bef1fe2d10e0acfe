import type { Photo } from '@marketplace/contract/media';
import type { MMKV } from 'react-native-mmkv';
import { currentLocale } from '../i18n';
import { observable } from '../observable';
import { PhotoSet } from '../photos/photoSet';
import { takePendingPhotos } from '../photos/pick';
import type { SavedPhoto } from '../photos/tiles';
import { randomId } from '../randomId';
import { accountStorage, keep } from '../storage';
import { showToast } from '../toasts';
import { openShelf } from './shelf';

const draftNames = ['offer', 'repair'] as const;
export type DraftName = (typeof draftNames)[number];

const pickingKey = 'draft.picking';

/** A form that is not sent yet: its values, its photos and its Idempotency-Key, for one account. */
export class Draft<Values extends object = object> {
  readonly photos: PhotoSet;
  /** Counts how often it was emptied or replaced, which a form must follow by starting over. */
  readonly edition = observable(0);
  readonly hasContent = observable(false);
  private readonly storage: MMKV;
  private key: string;
  private wasKept = true;

  constructor(
    accountId: string,
    private readonly name: DraftName,
  ) {
    this.storage = accountStorage(accountId);
    this.key = this.read<string>('key') ?? randomId();
    this.photos = new PhotoSet({
      shelf: openShelf(`${accountId}-${name}`),
      saved: this.read<SavedPhoto[]>('photos') ?? [],
      save: (photos) => this.write('photos', photos),
      whilePicking: (pick) => {
        keep(this.storage, pickingKey, name);
        return pick().finally(() => this.storage.remove(pickingKey));
      },
    });
    this.noteContent();
  }

  get values(): Partial<Values> {
    return this.read<Values>('values') ?? {};
  }

  saveValues(values: Values): void {
    this.write('values', values);
  }

  /** The same key until the draft is cleared, so no retry can make a second record. */
  keyForSending(): string {
    this.write('key', this.key);
    return this.key;
  }

  /** From here on the draft counts as one that was never sent. */
  renewKey(): void {
    this.key = randomId();
    this.storage.remove(this.storageKey('key'));
  }

  replace(values: Partial<Values>, photos: readonly Photo[]): void {
    this.edition.set(this.edition.get() + 1);
    this.write('values', values);
    this.photos.reset(photos);
    this.renewKey();
  }

  clear(): void {
    this.replace({}, []);
  }

  private storageKey(part: string): string {
    return `draft.${this.name}.${part}`;
  }

  private read<Part>(part: string): Part | undefined {
    const stored = this.storage.getString(this.storageKey(part));
    return stored === undefined ? undefined : (JSON.parse(stored) as Part);
  }

  private write(part: string, value: unknown): void {
    const isKept = keep(this.storage, this.storageKey(part), JSON.stringify(value));
    if (this.wasKept && !isKept) showToast(currentLocale().t('drafts.notKept'), 'failure');
    this.wasKept = isKept;
    this.noteContent();
  }

  private noteContent(): void {
    const entries = [...Object.values(this.values), ...(this.read<SavedPhoto[]>('photos') ?? [])];
    this.hasContent.set(entries.some((entry) => String(entry ?? '').trim() !== ''));
  }
}

const opened = new Map<string, Draft>();

export function openDraft<Values extends object>(
  accountId: string,
  name: DraftName,
): Draft<Values> {
  const id = `${accountId} ${name}`;
  const draft = opened.get(id) ?? new Draft(accountId, name);
  opened.set(id, draft);
  return draft as Draft<Values>;
}

/** For an account that is being deleted. Signing out keeps the drafts. */
export function discardDrafts(accountId: string): void {
  for (const name of draftNames) openDraft(accountId, name).clear();
}

/** Android may close the app while the camera is open. Gives the draft that got its photo late. */
export async function recoverPendingPhotos(accountId: string): Promise<DraftName | undefined> {
  const storage = accountStorage(accountId);
  const name = draftNames.find((one) => one === storage.getString(pickingKey));
  if (!name) return undefined;
  storage.remove(pickingKey);
  const files = await takePendingPhotos();
  if (files.length === 0) return undefined;
  openDraft(accountId, name).photos.add(files);
  return name;
}
