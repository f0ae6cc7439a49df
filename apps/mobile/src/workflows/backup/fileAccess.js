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
