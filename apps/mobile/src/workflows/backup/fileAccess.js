/** Runs task(reader) and closes the reader, also after a failure. */
export async function withReader(files, uri, task) {
  const reader = await files.openReader(uri);
  try {
    return await task(reader);
  } finally {
    await reader.close();
  }
}

/** Runs task(writer) and closes the writer, also after a failure. */
export async function withWriter(files, path, task) {
  const writer = await files.openWriter(path);
  try {
    return await task(writer);
  } finally {
    await writer.close();
  }
}

export async function readStoredFile(files, path) {
  return withReader(files, await files.getUri(path), async (reader) => {
    const bytes = new Uint8Array(reader.size);
    let offset = 0;
    while (offset < bytes.length) {
      const chunk = await reader.read(bytes.length - offset);
      if (chunk.length === 0) {
        throw new Error(`${path} ended at byte ${offset} of ${bytes.length}`);
      }
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    return bytes;
  });
}
