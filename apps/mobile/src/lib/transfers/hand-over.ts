import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Gives a file to the person: through the share sheet here, as a download in a browser. */
export async function handOver(bytes: Uint8Array<ArrayBuffer>, fileName: string, mimeType: string) {
  // The app that receives a file may read it after the sheet closes, so it stays until the next one.
  const folder = new Directory(Paths.cache, 'shared');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, fileName);
  file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}
