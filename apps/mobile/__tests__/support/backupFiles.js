import { randomUUID } from "node:crypto";
import { createBuiltInCategories } from "@/utils/builtInCategories";
import {
  mergeBackup,
  replaceWithBackup,
} from "@/workflows/backup/commitBackup";
import { exportBackup } from "@/workflows/backup/exportBackup";
import { stageBackup } from "@/workflows/backup/stageBackup";
import { buildPhotos, readStoredBytes, readUserData } from "./backupData";
import { buildAnniversary, buildProfile, buildRecord } from "./factories";
import { createTestServices } from "./testServices";

export const SEOUL = { name: "서울", lat: 37.57, lon: 126.98 };

/** Returns the content of a valid backup file; every call gives equal content. */
export function buildBackup(overrides) {
  const profile = buildProfile({ id: "profile", nameA: "Zoë", nameB: "민준" });
  return {
    format: "twospin-backup",
    version: 1,
    exportedAt: "2026-12-24T18:00:00.000Z",
    profile,
    settings: { language: "ko", city: { ...SEOUL }, weeklyTime: "07:30" },
    categories: createBuiltInCategories(profile.createdAt),
    anniversaries: [buildAnniversary({ id: "a1" })],
    records: [
      buildRecord({ id: "r1", note: "First line\nSecond line" }),
      buildRecord({ id: "r2" }),
    ],
    photos: buildPhotos("r1", ["p1", "p2"]),
    ...overrides,
  };
}

/** Returns buildBackup() with `value` at a location such as "records[1].date". */
export function buildBackupWith(location, value) {
  const backup = buildBackup();
  const keys = location.match(/\w+/g);
  const lastKey = keys.pop();
  keys.reduce((parent, key) => parent[key], backup)[lastKey] = value;
  return backup;
}

/** `content` is a string, a Buffer or a value to serialize. Returns the URI. */
function writePickedFile({ files }, content) {
  const uri = `cache://${randomUUID()}`;
  const isSerialized = typeof content === "string" || Buffer.isBuffer(content);
  files.contents.set(
    uri,
    Buffer.from(isSerialized ? content : JSON.stringify(content)),
  );
  return uri;
}

export function stageContent(services, content, options) {
  return stageBackup(services, writePickedFile(services, content), options);
}

export async function mergeContent(services, content, incomingRecordIds = []) {
  const preview = await stageContent(services, content);
  await mergeBackup(services, preview, incomingRecordIds);
  return readUserData(services);
}

export async function replaceWithContent(services, content) {
  await replaceWithBackup(services, await stageContent(services, content));
  return readUserData(services);
}

export async function importIntoFreshInstall(content) {
  return replaceWithContent(await createTestServices(), content);
}

export async function exportToBuffer(services) {
  const { path } = await exportBackup(services, { language: "en" });
  return readStoredBytes(services, path);
}
