/**
 * DocumentPicker:
 * - pickDocument() resolves to the uri of a temporary copy, or to null when
 *   cancelled. Files.openReader() reads it; Files.deleteTemporaryFile() deletes it.
 * - deleteCopies() deletes the copies that a killed app has left behind.
 */
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { MAX_FILE_BYTES } from "@/utils/backup/format";
import { createId } from "./createId";
import { deleteCacheDirectory } from "./files";

const COPY_DIRECTORY = "DocumentPicker";

async function transferToCache(source, target) {
  // iOS hands over a private copy, so a rename is enough.
  if (Platform.OS === "ios") return source.move(target, { overwrite: true });

  // Android's content URI cannot be streamed in place: expo-file-system's handle
  // drops its ParcelFileDescriptor, which garbage collection closes mid-read.
  try {
    await source.copy(target, { overwrite: true });
  } catch (error) {
    // A partial copy would keep a full disk full.
    if (target.exists) target.delete();
    throw error;
  }
}

export const documentPicker = {
  async pickDocument() {
    const { canceled, assets } = await getDocumentAsync({
      // Android providers often label JSON as application/octet-stream.
      type: "*/*",
      // The picker's own copy blocks the main thread.
      copyToCacheDirectory: false,
    });
    if (canceled) return null;
    const [{ uri, size }] = assets;
    // The import reads only the size of such a file, so the copy is skipped.
    if (Platform.OS === "android" && size > MAX_FILE_BYTES) return uri;

    const target = new File(Paths.cache, COPY_DIRECTORY, createId());
    target.parentDirectory.create({ idempotent: true });
    await transferToCache(new File(uri), target);
    return target.uri;
  },

  async deleteCopies() {
    deleteCacheDirectory(COPY_DIRECTORY);
  },
};
