// The fixtures were written by version 1 of the app. Never regenerate them.
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { initializeDatabase } from "@/db/database";
import { listAllPhotos } from "@/db/backup/bulkQueries";
import { loadSettingsStore } from "@/store/settingsStore";
import { readUserData, writeStoredFile } from "../../support/backupData";
import { importIntoFreshInstall } from "../../support/backupFiles";
import { createMemoryFiles } from "../../support/memoryFiles";
import { createMemoryStorage } from "../../support/memoryStorage";
import { openSqliteConnection } from "../../support/sqliteConnection";

function readFixture(name) {
  return readFileSync(join(__dirname, "../../fixtures/version1", name));
}

const { format, version, exportedAt, ...expectedData } = JSON.parse(
  readFixture("backup.json"),
);

async function openVersion1Install() {
  const storage = createMemoryStorage();
  await storage.setItem(
    "twospin.settings",
    readFixture("settings.json").toString(),
  );
  const connection = await openSqliteConnection(readFixture("database.sqlite"));
  const services = {
    database: await initializeDatabase(connection),
    settingsStore: await loadSettingsStore(storage),
    files: createMemoryFiles(),
  };
  for (const { id, filePath } of await listAllPhotos(services.database)) {
    const { data } = expectedData.photos.find((photo) => photo.id === id);
    await writeStoredFile(services, filePath, Buffer.from(data, "base64"));
  }
  return services;
}

test("a version 1 backup imports with every field and photo", async () => {
  expect(
    await importIntoFreshInstall(readFixture("backup.json")),
  ).toMatchObject(expectedData);
});

test("a version 1 database opens with every field and photo", async () => {
  expect(await readUserData(await openVersion1Install())).toMatchObject(
    expectedData,
  );
});

test("version 1 settings load with every key", async () => {
  const { settingsStore } = await openVersion1Install();
  expect(settingsStore.getState()).toMatchObject(
    JSON.parse(readFixture("settings.json")),
  );
});
