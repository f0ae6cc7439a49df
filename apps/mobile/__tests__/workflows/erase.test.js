import { upsertDraft } from "@/db/drafts";
import { replaceCachedWeather } from "@/db/weather";
import { DEFAULT_SETTINGS } from "@/utils/settings";
import { deleteTemporaryData } from "@/workflows/cleanup";
import { eraseAllData } from "@/workflows/erase";
import { completeOnboarding } from "@/workflows/onboarding";
import {
  buildPhotos,
  createServicesWithData,
  readUserData,
  WEATHER,
  writeStoredFile,
} from "../support/backupData";
import {
  cloneServices,
  relaunchApp,
  runWithEachFault,
} from "../support/backupFaults";
import { buildBackupWith, SEOUL, stageContent } from "../support/backupFiles";
import {
  buildAnniversary,
  buildProfile,
  buildRecord,
} from "../support/factories";

const NOTE = "a private note";
let services;

beforeEach(async () => {
  services = await createServicesWithData({
    settings: { language: "ko", city: SEOUL, isLockEnabled: true },
    anniversaries: [buildAnniversary()],
    records: [buildRecord({ id: "r1", note: NOTE })],
    photos: buildPhotos("r1", ["p1"]),
  });
  await services.database.runTransaction(async (transaction) => {
    await upsertDraft(transaction, {
      recordId: null,
      values: { note: NOTE },
      isPickingPhotos: false,
    });
    await replaceCachedWeather(transaction, SEOUL, WEATHER);
  });
  await stageContent(services, buildBackupWith("records[0].note", NOTE));
  await writeStoredFile(services, "thumbnails/a.jpg", "thumbnail");
  await writeStoredFile(services, "exports/a.json", "{}");
});

test("every table is emptied", async () => {
  await eraseAllData(services);
  const { database } = services;
  const tables = await database.getAll(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  );
  expect(tables).toContainEqual({ name: "records" });
  for (const { name } of tables) {
    expect(await database.getAll(`SELECT * FROM ${name}`)).toEqual([]);
  }
});

test("no note is recoverable from the database file", async () => {
  await eraseAllData(services);
  expect(Buffer.from(services.connection.exportBytes()).includes(NOTE)).toBe(
    false,
  );
});

test("photos, thumbnails, exports and caches are deleted", async () => {
  await eraseAllData(services);
  expect([...services.files.contents.keys()]).toEqual([]);
});

describe("when the caches cannot be cleared", () => {
  const error = new Error("I/O error");

  beforeEach(() => {
    jest.spyOn(services.files, "clearCaches").mockRejectedValueOnce(error);
  });

  test("the error is returned", async () => {
    expect(await eraseAllData(services)).toEqual({ fileErrors: [error] });
  });

  test("settings are reset", async () => {
    await eraseAllData(services);
    expect(services.settingsStore.getState()).toEqual(DEFAULT_SETTINGS);
  });

  test("the next launch clears them", async () => {
    await eraseAllData(services);
    await deleteTemporaryData({
      ...services,
      documentPicker: { deleteCopies: jest.fn() },
    });
    expect(services.files.clearCaches).toHaveBeenCalledTimes(2);
  });
});

test("a later onboarding survives a relaunch", async () => {
  await eraseAllData(services);
  await completeOnboarding(services, { ...buildProfile(), city: null });
  const { settingsStore } = await relaunchApp(services);
  expect(settingsStore.getState().isOnboarded).toBe(true);
});

test("a kill at any step leaves all data or none after a relaunch", async () => {
  const states = new Set();
  await runWithEachFault(
    {
      createServices: () => cloneServices(services),
      task: eraseAllData,
      isKill: true,
    },
    async (run) => {
      states.add(
        JSON.stringify(await readUserData(await relaunchApp(run.services))),
      );
    },
  );
  expect([...states].map((json) => JSON.parse(json))).toEqual([
    await readUserData(services),
    {
      profile: null,
      settings: DEFAULT_SETTINGS,
      categories: [],
      anniversaries: [],
      records: [],
      photos: [],
    },
  ]);
});
