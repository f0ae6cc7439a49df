import { getDocumentAsync } from "expo-document-picker";
import { openDatabase } from "@/services/openDatabase";
import { photoPicker } from "@/services/photoPicker";
import { createBrowserFiles } from "./browserFiles";
import { createBrowserScheduler } from "./browserScheduler";
import { createWeatherSource } from "./weatherSource";

async function downloadFile(uri, { fileName }) {
  const link = document.createElement("a");
  link.href = uri;
  link.download = fileName;
  link.click();
}

// The real picker, without the transfer to a cache directory.
async function pickDocument() {
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  return canceled ? null : assets[0].uri;
}

// The web picker rejects a whole selection if one file lacks an image MIME type,
// as a HEIC file does in Chromium on Linux.
function labelFilesAsImages({ target }) {
  if (!target.accept?.includes("image/")) return;
  const transfer = new DataTransfer();
  for (const file of target.files) {
    const type = file.type.startsWith("image/") ? file.type : "image/unknown";
    transfer.items.add(new File([file], file.name, { type }));
  }
  target.files = transfer.files;
}

function createPhotoPicker({ isCameraDenied }) {
  document.addEventListener("change", labelFilesAsImages, { capture: true });
  return {
    ...photoPicker,
    async deleteCopies() {},
    pickPhotos: async (options) =>
      isCameraDenied && options.source === "camera"
        ? { isDenied: true, uris: [] }
        : photoPicker.pickPhotos(options),
  };
}

// expo-sqlite's web worker never recovers from a failed start, so a retry reloads.
function createDatabaseOpener() {
  let hasFailed = false;
  return async () => {
    if (hasFailed) location.reload();
    try {
      return await openDatabase();
    } catch (error) {
      hasFailed = true;
      throw error;
    }
  };
}

function createDeviceLock(initialOption) {
  let option = initialOption;
  globalThis.dev = {
    ...globalThis.dev,
    setLockOption(value) {
      option = value;
    },
  };
  return {
    hasCredential: async () => option !== "none",
    authenticate: async () => option !== "fail" && option !== "none",
    async setSwitcherProtection() {},
  };
}

function exposeSchedulerControls(scheduler) {
  globalThis.dev = {
    ...globalThis.dev,
    scheduled: () =>
      scheduler
        .getPending()
        .map(({ id, title, at, weekday, time }) =>
          at ? { id, title, at } : { id, weekday, time },
        ),
    setNotificationPermission: scheduler.setPermission,
    tapNotification: scheduler.emitTap,
  };
}

/** Returns the browser's service overrides, configured by the URL's options. */
export function createStandIns(searchParams) {
  const scheduler = createBrowserScheduler({
    isDenied: searchParams.get("notifications") === "denied",
  });
  exposeSchedulerControls(scheduler);

  return {
    deviceLock: createDeviceLock(searchParams.get("lock")),
    documentPicker: { pickDocument, async deleteCopies() {} },
    files: createBrowserFiles(),
    openDatabase: createDatabaseOpener(),
    async openSystemSettings() {
      console.info("A phone opens the app's system settings here.");
    },
    photoPicker: createPhotoPicker({
      isCameraDenied: searchParams.get("camera") === "denied",
    }),
    scheduler,
    sharing: { shareFile: downloadFile },
    weatherSource: createWeatherSource(searchParams.get("weather")),
  };
}
