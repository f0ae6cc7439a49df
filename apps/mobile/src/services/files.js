/**
 * Files. Every method is async. `path` and `directory` are relative to the
 * document directory, and parent directories are created on demand.
 * - getUri(path), hasFile(path)
 * - listFiles(directory) -> the paths of its direct entries, [] when it is missing
 * - moveFromUri(uri, path) takes over a temporary file and overwrites `path`
 * - deleteFile(path) and deleteDirectory(directory) accept a missing target
 * - deleteTemporaryFile(uri) ignores a `uri` outside the app's cache directory
 * - clearCaches() deletes the picker and encoder output and the cached images
 * - openWriter(path) -> { write(bytes), close() }, after truncating the file
 * - openReader(uri) -> { size, read(maxByteCount), close() }; read() returns
 *   an empty Uint8Array at the end of the file
 */
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { Image } from "expo-image";

// Where the pickers and the image manipulator write, inside the cache directory.
const CACHE_SUBDIRECTORIES = [
  "ImagePicker",
  "ImageManipulator",
  "DocumentPicker",
];

function getFile(path) {
  return new File(Paths.document, path);
}

function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

export function deleteCacheDirectory(name) {
  deleteIfPresent(new Directory(Paths.cache, name));
}

export const files = {
  getUri: async (path) => getFile(path).uri,

  hasFile: async (path) => getFile(path).exists,

  async listFiles(directory) {
    const parent = new Directory(Paths.document, directory);
    if (!parent.exists) return [];
    // list() would create a native object for each of thousands of photos.
    return parent.info().files.map((name) => `${directory}/${name}`);
  },

  async moveFromUri(uri, path) {
    const target = getFile(path);
    target.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(uri).move(target, { overwrite: true });
  },

  async deleteFile(path) {
    deleteIfPresent(getFile(path));
  },

  async deleteDirectory(directory) {
    deleteIfPresent(new Directory(Paths.document, directory));
  },

  async deleteTemporaryFile(uri) {
    if (uri.startsWith(Paths.cache.uri)) deleteIfPresent(new File(uri));
  },

  async clearCaches() {
    for (const name of CACHE_SUBDIRECTORIES) deleteCacheDirectory(name);
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },

  async openWriter(path) {
    const file = getFile(path);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      write: async (bytes) => handle.writeBytes(bytes),
      close: async () => handle.close(),
    };
  },

  async openReader(uri) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    return {
      size: handle.size,
      read: async (maxByteCount) => handle.readBytes(maxByteCount),
      close: async () => handle.close(),
    };
  },
};
