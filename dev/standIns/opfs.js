/** Path-based access to the browser's origin private file system (OPFS). */

// expo-sqlite keeps its database in the same file system.
const ROOT_DIRECTORY = "documents";

function splitPath(path) {
  const segments = path.split("/");
  return { directory: segments.slice(0, -1).join("/"), name: segments.at(-1) };
}

/** Resolves to null instead of rejecting when the entry does not exist. */
export async function allowMissing(operation) {
  try {
    return await operation;
  } catch (error) {
    if (error.name !== "NotFoundError") throw error;
    return null;
  }
}

export async function getDirectoryHandle(directory, options) {
  let handle = await navigator.storage.getDirectory();
  for (const name of [ROOT_DIRECTORY, ...directory.split("/")].filter(
    Boolean,
  )) {
    handle = await handle.getDirectoryHandle(name, options);
  }
  return handle;
}

export async function getFileHandle(path, options) {
  const { directory, name } = splitPath(path);
  const parent = await getDirectoryHandle(directory, options);
  return parent.getFileHandle(name, options);
}

export async function removeEntry(path) {
  const { directory, name } = splitPath(path);
  const parent = await getDirectoryHandle(directory);
  await parent.removeEntry(name, { recursive: true });
}
