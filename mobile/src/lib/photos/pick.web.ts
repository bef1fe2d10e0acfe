import { webFile } from './file.web';
import type { PhotoSource, Picked, PickedFile } from './photoFile';

/** Only a handheld browser opens its camera for a file field. */
export const hasCamera: boolean = window.matchMedia('(pointer: coarse)').matches;

/** expo-image-picker would decode every file first, and drop them all for one that is no image. */
export function pickPhotos(source: PhotoSource, limit: number): Promise<Picked> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.multiple = source === 'library' && limit > 1;
  input.hidden = true;
  if (source === 'camera') input.setAttribute('capture', 'environment');
  // Safari sends no event to a field outside the page.
  document.body.append(input);

  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      const files = [...(input.files ?? [])].map((file) => ({ ...webFile(file), name: file.name }));
      input.remove();
      resolve(files);
    };
    input.click();
  });
}

export async function takePendingPhotos(): Promise<PickedFile[]> {
  return [];
}
