import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

function eraseExports() {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

export const files = {
  getFileSize: async (uri) => new File(uri).size,
  readBytes: (uri) => new File(uri).bytes(),

  /** Deletes a copy that a picker or encodeJpeg wrote to the cache directory, which the system may have emptied. */
  deleteTemporaryFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  /** Opens the share sheet. The file stays until the next export or sign-out, since the receiver reads it later. */
  async shareTextFile({ name, mime, text }) {
    eraseExports();
    const file = new File(getExportDirectory(), name);
    file.create({ intermediates: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: mime });
  },

  eraseExports,
};
