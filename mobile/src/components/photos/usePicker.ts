import { useState } from 'react';
import type { PhotoSource, PickedFile } from '../../lib/photos/photoFile';
import { pickPhotos } from '../../lib/photos/pick';

export type PickerTrouble = 'denied' | 'failed';

interface Picker {
  /** Gives no files if the person backs out or there is `trouble`. */
  pick: (source: PhotoSource, limit: number) => Promise<PickedFile[]>;
  trouble: PickerTrouble | undefined;
}

export function usePicker(): Picker {
  const [trouble, setTrouble] = useState<PickerTrouble>();

  async function pick(source: PhotoSource, limit: number): Promise<PickedFile[]> {
    setTrouble(undefined);
    const picked = await pickPhotos(source, limit).catch(() => 'failed' as const);
    if (typeof picked !== 'string') return picked;
    setTrouble(picked);
    return [];
  }

  return { pick, trouble };
}
