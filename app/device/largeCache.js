// Texts that are too large for AsyncStorage, in a folder that the system may empty.
import { Directory, File, Paths } from 'expo-file-system';

const folder = () => new Directory(Paths.cache, 'rides');

export const largeCache = {
  async read(name) {
    const file = new File(folder(), name);
    return file.exists ? file.text() : undefined;
  },
  async write(name, text) {
    const file = new File(folder(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    // That held the thread, so the screen gets a turn.
    await new Promise((resolve) => setTimeout(resolve));
  },
  async clear() {
    if (folder().exists) folder().delete();
  },
};
