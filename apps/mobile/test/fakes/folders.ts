import { Directory, File, Paths } from 'expo-file-system';

export function empty(folder) {
  folder.list().forEach((entry) => entry.delete());
}

function moveContents(from, to) {
  to.create({ intermediates: true });
  for (const entry of from.list()) {
    if (entry instanceof File) entry.moveSync(new File(to, entry.name));
    else moveContents(entry, new Directory(to, entry.name));
  }
}

/** An iOS update gives the app's container a new address, and the system may empty the cache at any time. */
export function updateTheApp() {
  const before = Paths.document;
  const after = new Directory('file:///updated/document/');
  moveContents(before, after);
  before.delete();
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(after);
  empty(Paths.cache);
}
