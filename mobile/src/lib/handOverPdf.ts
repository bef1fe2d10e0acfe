import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Opens the system's share sheet, from which the file can be saved, printed or sent. */
export async function handOverPdf(name: string, bytes: ArrayBuffer): Promise<void> {
  const file = new File(Paths.cache, `${name}.pdf`);
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: name,
  });
}

/** Not sooner than the end of the session: the app that was handed one may read it much later. */
export function forgetPdfs(): void {
  for (const entry of Paths.cache.list()) if (entry.name.endsWith('.pdf')) entry.delete();
}
