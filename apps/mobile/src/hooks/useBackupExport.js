import { useStore } from "zustand";
import { exportStore } from "@/store/exportStore";
import { runWithSystemUi, waitUntilUncovered } from "@/store/systemUiStore";
import { useAction } from "./useAction";
import { useSetting } from "./useSettings";
import { useText } from "./useText";
import { showError } from "./toasts";

async function writeBackup(services, language) {
  const abortController = new AbortController();
  exportStore.setState({ progress: 0, abortController });
  try {
    const { exportBackup } = await import("@/workflows/backup/exportBackup");
    return await exportBackup(services, {
      language,
      signal: abortController.signal,
      onProgress: (progress) => exportStore.setState({ progress }),
    });
  } finally {
    exportStore.setState({ progress: null, abortController: null });
  }
}

function cancelExport() {
  exportStore.getState().abortController?.abort();
}

/** `progress` is null, or a fraction while the file is written. */
export function useBackupExport() {
  const { t, language } = useText();
  const lastExportAt = useSetting("lastExportAt");
  const progress = useStore(exportStore, (state) => state.progress);

  const { run } = useAction({
    async perform(services) {
      const { files, settingsStore, sharing } = services;
      const backup = await writeBackup(services, language);
      if (!backup) return;

      const uri = await files.getUri(backup.path);
      await waitUntilUncovered();
      await runWithSystemUi(() =>
        sharing.shareFile(uri, {
          mimeType: "application/json",
          fileName: backup.fileName,
        }),
      );
      await settingsStore.update({
        lastExportAt: new Date().toISOString(),
        exportPromptBaseline: backup.recordCount,
      });
      if (backup.exceedsImportLimit) showError(t("backup.tooLarge"));
      if (backup.missingPhotoCount > 0) {
        showError(
          t("backup.missingPhotos", { count: backup.missingPhotoCount }),
        );
      }
    },
    errorKey: "errors.exportFailed",
  });

  function startExport() {
    if (exportStore.getState().progress === null)
      run(null, { onRetry: startExport });
  }

  return { progress, lastExportAt, startExport, cancelExport };
}
