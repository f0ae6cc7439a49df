import { randomUUID } from "node:crypto";
import { listAnniversaries, upsertAnniversaries } from "@/db/anniversaries";
import { listCategories, upsertCategories } from "@/db/categories";
import { listPhotoPaths, PHOTO_COLUMNS, upsertPhotos } from "@/db/photos";
import { getProfile, upsertProfile } from "@/db/profile";
import { upsertRecords } from "@/db/records";
import { getPhotoPath, PHOTO_DIRECTORY } from "@/utils/photos";
import { createOnboardedServices } from "./testServices";

export const WEATHER = {
  fetchedAt: "2026-12-24T18:00:00.000Z",
  weatherCode: 0,
  temperatureC: 18,
  precipitationMm: 0,
  condition: "good",
};

function buildSegment(marker, payload) {
  const length = payload.length + 2;
  return [0xff, marker, length >> 8, length & 0xff, ...payload];
}

/** Returns a gray 8×8 JPEG. `comment` makes its bytes distinct. */
export function buildJpeg(comment) {
  const singleCodeTable = [1, ...Array(16).fill(0)];
  return Buffer.from(
    [
      [0xff, 0xd8],
      buildSegment(0xfe, Buffer.from(comment)),
      buildSegment(0xdb, [0, ...Array(64).fill(1)]),
      buildSegment(0xc0, [8, 0, 8, 0, 8, 1, 1, 0x11, 0]),
      buildSegment(0xc4, [0x00, ...singleCodeTable]),
      buildSegment(0xc4, [0x10, ...singleCodeTable]),
      buildSegment(0xda, [1, 1, 0, 0, 63, 0]),
      [0x3f, 0xff, 0xd9],
    ].flat(),
  );
}

/** Returns a photo as a backup file holds it. */
export function buildPhoto({ id = randomUUID(), ...overrides }) {
  const data = buildJpeg(id).toString("base64");
  return { id, width: 8, height: 8, order: 0, data, ...overrides };
}

export function buildPhotos(recordId, photoIds) {
  return photoIds.map((id, order) => buildPhoto({ id, recordId, order }));
}

export async function writeStoredFile({ files }, path, bytes) {
  files.contents.set(await files.getUri(path), Buffer.from(bytes));
}

export async function readStoredBytes({ files }, path) {
  return files.contents.get(await files.getUri(path));
}

/** Returns the services of an onboarded install that holds the given data. */
export async function createServicesWithData({
  profile,
  settings,
  categories = [],
  anniversaries = [],
  records = [],
  photos = [],
}) {
  const services = await createOnboardedServices();
  const storedPhotos = photos.map((photo) => ({
    ...photo,
    filePath: getPhotoPath(randomUUID()),
  }));
  for (const { filePath, data } of storedPhotos) {
    await writeStoredFile(services, filePath, Buffer.from(data, "base64"));
  }
  await services.database.runTransaction(async (transaction) => {
    const initialProfile = await getProfile(transaction);
    await upsertProfile(transaction, { ...initialProfile, ...profile });
    await upsertCategories(transaction, categories);
    await upsertAnniversaries(transaction, anniversaries);
    await upsertRecords(transaction, records);
    await upsertPhotos(transaction, storedPhotos);
  });
  await services.settingsStore.update({ ...settings });
  return services;
}

/** Returns all of the user's data. Each photo has `data` in place of `filePath`. */
export async function readUserData(services) {
  const { database, settingsStore } = services;
  const photoRows = await database.getAll(
    `SELECT ${PHOTO_COLUMNS} FROM photos ORDER BY recordId, sortOrder`,
  );
  const photos = [];
  for (const { filePath, ...photo } of photoRows) {
    const bytes = await readStoredBytes(services, filePath);
    photos.push({ ...photo, data: bytes.toString("base64") });
  }
  return {
    profile: await getProfile(database),
    settings: settingsStore.getState(),
    categories: await listCategories(database),
    anniversaries: await listAnniversaries(database),
    records: await database.getAll("SELECT * FROM records ORDER BY id"),
    photos,
  };
}

/** Returns the unreferenced photo paths and the staged rows. */
export async function listStagingResidue({ database, files }) {
  const usedPaths = await listPhotoPaths(database);
  const paths = await files.listFiles(PHOTO_DIRECTORY);
  return [
    ...paths.filter((path) => !usedPaths.includes(path)),
    ...(await database.getAll("SELECT stagingId FROM stagedRecords")),
  ];
}
