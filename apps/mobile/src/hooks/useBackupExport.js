import { useEffect, useRef, useState } from "react";
import { runWithSystemUi } from "@/store/systemUiStore";
import { useAction } from "./useAction";
import { useSetting } from "./useSettings";
import { useText } from "./useText";
import { useToast } from "./useToast";

/** `progress` is null, or a fraction while the file is written. */
export function useBackupExport() {
  const { t, language } = useText();
  const { showError } = useToast();
  const lastExportAt = useSetting("lastExportAt");
  const [progress, setProgress] = useState(null);
  const abortControllerRef = useRef(null);

  async function writeBackup(services) {
    const { exportBackup } = await import("@/workflows/backup/exportBackup");
    abortControllerRef.current = new AbortController();
    setProgress(0);
    try {
      return await exportBackup(services, {
        language,
        signal: abortControllerRef.current.signal,
        onProgress: setProgress,
      });
    } finally {
      setProgress(null);
    }
  }

  const { run } = useAction({
    async perform(services) {
      const { files, settingsStore, sharing } = services;
      const backup = await writeBackup(services);
      if (!backup) return;

      const uri = await files.getUri(backup.path);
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

  function cancelExport() {
    abortControllerRef.current?.abort();
  }
  useEffect(() => cancelExport, []);

  return { progress, lastExportAt, startExport: () => run(), cancelExport };
}
