import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';
import type { PhotoSource, Picked, PickedFile } from './photoFile';

export const hasCamera: boolean = true;

// The file as it is. Every other choice has the picker encode each photo before it returns.
const untouched: ImagePickerOptions = {
  mediaTypes: ['images'],
  quality: 1,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  shouldDownloadFromNetwork: true,
};

function filesOf(assets: ImagePickerAsset[] | null): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName }) => ({
    uri,
    blob: new File(uri),
    name: fileName ?? undefined,
  }));
}

/** The system's photo picker needs no permission; the camera does. */
export async function pickPhotos(source: PhotoSource, limit: number): Promise<Picked> {
  if (source === 'library') {
    const { assets } = await launchImageLibraryAsync({
      ...untouched,
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
    });
    return filesOf(assets);
  }

  if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
  try {
    return filesOf((await launchCameraAsync(untouched)).assets);
  } catch (error) {
    // Before Android 10 the camera also asks for storage, as it opens.
    if ((error as { code?: string }).code === 'ERR_USER_REJECTED_PERMISSIONS') {
      return 'denied';
    }
    throw error;
  }
}

/** What was picked while Android had closed the app to make room for the camera. */
export async function takePendingPhotos(): Promise<PickedFile[]> {
  const pending = await getPendingResultAsync();
  return pending && 'assets' in pending ? filesOf(pending.assets) : [];
}
