import { openObjectUrlReader } from "./objectUrlReader";
import {
  allowMissing,
  getDirectoryHandle,
  getFileHandle,
  removeEntry,
} from "./opfs";

/** The Files interface on the browser's storage. Every URI is an object URL. */
export function createBrowserFiles() {
  const urlsByPath = new Map();

  function revokeUrl(path) {
    URL.revokeObjectURL(urlsByPath.get(path));
    urlsByPath.delete(path);
  }

  async function openWriter(path) {
    const handle = await getFileHandle(path, { create: true });
    const stream = await handle.createWritable();
    return {
      write: (bytes) => stream.write(bytes),
      async close() {
        await stream.close();
        revokeUrl(path);
      },
    };
  }

  return {
    openWriter,
    openReader: openObjectUrlReader,
    async getUri(path) {
      if (urlsByPath.has(path)) return urlsByPath.get(path);
      const handle = await allowMissing(getFileHandle(path));
      // As on a phone, a missing file has a URI that fails when it is read.
      if (!handle) return `blob:${location.origin}/missing`;
      const file = await handle.getFile();
      // A concurrent call may have created the URL in the meantime.
      if (!urlsByPath.has(path))
        urlsByPath.set(path, URL.createObjectURL(file));
      return urlsByPath.get(path);
    },
    hasFile: async (path) => (await allowMissing(getFileHandle(path))) !== null,
    async listFiles(directory) {
      const handle = await allowMissing(getDirectoryHandle(directory));
      const names = handle ? await Array.fromAsync(handle.keys()) : [];
      return names.map((name) => `${directory}/${name}`);
    },
    async moveFromUri(uri, path) {
      const bytes = await (await fetch(uri)).arrayBuffer();
      const writer = await openWriter(path);
      await writer.write(bytes);
      await writer.close();
      URL.revokeObjectURL(uri);
    },
    async deleteFile(path) {
      await allowMissing(removeEntry(path));
      revokeUrl(path);
    },
    async deleteDirectory(directory) {
      await allowMissing(removeEntry(directory));
      for (const path of urlsByPath.keys()) {
        if (path.startsWith(`${directory}/`)) revokeUrl(path);
      }
    },
    async deleteTemporaryFile(uri) {
      const isStored = [...urlsByPath.values()].includes(uri);
      if (!isStored) URL.revokeObjectURL(uri);
    },
    // The browser's temporary files are object URLs, which end with the page.
    async clearCaches() {},
  };
}
