import {
  EXPORT_DIRECTORY,
  getBackupFileName,
  getPortableSettings,
  MAX_FILE_BYTES,
  MAX_RECORD_COUNT,
} from "@/utils/backup/format";
import {
  CancellationError,
  createProgressTracker,
} from "@/utils/backup/progress";
import { toDay } from "@/utils/days";
import { withWriter } from "./fileAccess";
import { writeBackup } from "./writeBackup";

function writeBackupFile(services, path, settings, progress) {
  return withWriter(services.files, path, async (writer) => {
    const encoder = new TextEncoder();
    let byteCount = 0;
    async function writeText(text) {
      const bytes = encoder.encode(text);
      byteCount += bytes.length;
      await writer.write(bytes);
      await progress.yieldIfDue();
    }

    const counts = await writeBackup(services, {
      settings,
      writeText,
      progress,
    });
    const exceedsImportLimit =
      byteCount > MAX_FILE_BYTES || counts.recordCount > MAX_RECORD_COUNT;
    return { ...counts, exceedsImportLimit };
  });
}

/**
 * Resolves to { path, fileName, recordCount, missingPhotoCount,
 * exceedsImportLimit }, or to null when `signal` aborts.
 * `language` is the one in use, written when the settings store none.
 */
export async function exportBackup(services, { language, signal, onProgress }) {
  const { files, settingsStore } = services;
  const progress = createProgressTracker({ signal, onProgress });
  const fileName = getBackupFileName(toDay(new Date()));
  const path = `${EXPORT_DIRECTORY}/${fileName}`;
  const settings = getPortableSettings(settingsStore.getState());
  settings.language ??= language;

  await files.deleteDirectory(EXPORT_DIRECTORY);
  try {
    const summary = await writeBackupFile(services, path, settings, progress);
    progress.reportCompletion();
    return { path, fileName, ...summary };
  } catch (error) {
    await files.deleteFile(path);
    if (error instanceof CancellationError) return null;
    throw error;
  }
}
