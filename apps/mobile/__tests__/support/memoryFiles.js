const URI_PREFIX = "memory://";

/** The Files interface in memory. `contents` maps every URI to its bytes. */
export function createMemoryFiles() {
  const contents = new Map();
  const toUri = (path) => URI_PREFIX + path;

  function readUri(uri) {
    if (!contents.has(uri)) throw new Error(`No file at uri ${uri}`);
    return contents.get(uri);
  }

  function listPaths(directory) {
    return [...contents.keys()]
      .filter((uri) => uri.startsWith(toUri(`${directory}/`)))
      .map((uri) => uri.slice(URI_PREFIX.length));
  }

  return {
    contents,
    getUri: async (path) => toUri(path),
    hasFile: async (path) => contents.has(toUri(path)),
    listFiles: async (directory) => listPaths(directory),
    async moveFromUri(uri, path) {
      contents.set(toUri(path), readUri(uri));
      contents.delete(uri);
    },
    async deleteFile(path) {
      contents.delete(toUri(path));
    },
    async deleteDirectory(directory) {
      for (const path of listPaths(directory)) contents.delete(toUri(path));
    },
    async deleteTemporaryFile(uri) {
      contents.delete(uri);
    },
    async clearCaches() {
      for (const uri of contents.keys()) {
        if (uri.startsWith("cache://")) contents.delete(uri);
      }
    },
    async openWriter(path) {
      const chunks = [];
      contents.set(toUri(path), Buffer.alloc(0));
      return {
        async write(bytes) {
          chunks.push(Buffer.from(bytes));
        },
        async close() {
          contents.set(toUri(path), Buffer.concat(chunks));
        },
      };
    },
    async openReader(uri) {
      const bytes = readUri(uri);
      let offset = 0;
      return {
        size: bytes.length,
        async read(maxByteCount) {
          const chunk = bytes.subarray(offset, offset + maxByteCount);
          offset += chunk.length;
          return new Uint8Array(chunk);
        },
        async close() {},
      };
    },
  };
}
