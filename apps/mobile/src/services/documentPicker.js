/**
 * DocumentPicker: pickDocument() resolves to { uri, size }, or to null when
 * cancelled. `uri` is a temporary file for Files.openReader(), which
 * Files.deleteTemporaryFile() deletes and the next pick overwrites.
 */
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { Platform } from "react-native";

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

    const target = new File(Paths.cache, "DocumentPicker", "document");
    target.parentDirectory.create({ idempotent: true });
    await transferToCache(new File(assets[0].uri), target);
    return { uri: target.uri, size: target.size };
  },
};
