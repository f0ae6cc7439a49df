import { BackupError } from "@/utils/backup/backupError";
import {
  buildJpeg,
  buildPhotos,
  createServicesWithData,
  listStagingResidue,
  readUserData,
} from "../../support/backupData";
import {
  buildBackup,
  buildBackupWith,
  stageContent,
} from "../../support/backupFiles";
import { buildRecord } from "../../support/factories";

const JSON_TEXT = JSON.stringify(buildBackup());
const PHOTO_DATA = buildJpeg("photo").toString("base64");
let services;
let initialData;

beforeAll(async () => {
  services = await createServicesWithData({
    records: [buildRecord({ id: "r1", note: "Local" })],
    photos: buildPhotos("r1", ["local"]),
  });
  initialData = await readUserData(services);
});

async function expectRejection(content, expected) {
  const result = stageContent(services, content);
  await expect(result).rejects.toThrow(BackupError);
  await expect(result).rejects.toMatchObject(expected);
  expect(await readUserData(services)).toEqual(initialData);
  expect(await listStagingResidue(services)).toEqual([]);
}

test.each([
  ["no bytes", "empty", ""],
  ["only a byte-order mark and whitespace", "empty", "\ufeff \r\n"],
  ["plain text", "notJson", "Dear diary"],
  ["the start of a keyword", "notJson", "tru"],
  ["a JPEG", "notJson", buildJpeg("photo")],
  ["a trailing comma", "notJson", JSON_TEXT.replace(/}$/, ",}")],
  ["two concatenated backups", "notJson", JSON_TEXT + JSON_TEXT],
  ["a JSON array", "notBackup", [buildBackup()]],
  [
    "another app's JSON",
    "notBackup",
    { records: [{ id: 1 }], photos: 3, version: 9 },
  ],
  ["another format name", "notBackup", buildBackup({ format: "diary" })],
  ["version 2", "newerVersion", buildBackup({ version: 2 })],
  [
    "version 2 after records of another shape",
    "newerVersion",
    { records: [7], format: "twospin-backup", version: 2 },
  ],
  ["UTF-16", "encoding", Buffer.from(`\ufeff${JSON_TEXT}`, "utf16le")],
  [
    "Latin-1",
    "encoding",
    Buffer.from('{"profile":{"nameA":"Zoë Lee"}}', "latin1"),
  ],
  [
    "11 photos on a record",
    "tooManyPhotos",
    buildBackup({ photos: buildPhotos("r1", [..."abcdefghijk"]) }),
  ],
  [
    "a repeated section",
    "invalidField",
    JSON_TEXT.replace(/}$/, ',"records":[]}'),
  ],
])("%s is rejected as %s", async (_, reason, content) => {
  await expectRejection(content, { reason });
});

test("a file cut at any byte is rejected as truncated", async () => {
  const bytes = Buffer.from(JSON.stringify(buildBackup({ categories: [] })));
  for (let length = bytes.length - 1; length > 0; length -= 13) {
    await expectRejection(bytes.subarray(0, length), { reason: "truncated" });
  }
});

test("a file cut after photos were staged is rejected as truncated", async () => {
  const data = Buffer.concat([buildJpeg("")], 200_000).toString("base64");
  const photos = buildBackup().photos.map((photo) => ({ ...photo, data }));
  const text = JSON.stringify(buildBackup({ photos }));
  await expectRejection(text.slice(0, -100), { reason: "truncated" });
});

test.each([
  ["records[1].date", "2026-02-30", "invalidDate"],
  ["records[1].date", "01/02/2026", "invalidDate"],
  ["records[1].updatedAt", "2026-02-30T10:00:00Z", "invalidDate"],
  ["records[1].createdAt", "2026-02-03T10:00:00", "invalidDate"],
  ["anniversaries[0].date", "2025-02-29", "invalidDate"],
  ["profile.firstDate", "2999-01-01", "invalidDate"],
  ["exportedAt", "yesterday", "invalidDate"],
  ["records[1].id", "r1", "duplicateId"],
  ["photos[1].id", "p1", "duplicateId"],
  ["categories[1].id", "builtin-dinner", "duplicateId"],
  ["categories[1].builtInKey", "dinner", "duplicateId"],
  ["photos[1].data", `${PHOTO_DATA.slice(0, 8)}!!!!`, "brokenPhoto"],
  ["photos[1].data", PHOTO_DATA.slice(0, 9), "brokenPhoto"],
  ["photos[1].data", "/9j/AA==AAAA", "brokenPhoto"],
  ["photos[1].data", btoa("GIF89a"), "brokenPhoto"],
  ["photos[1].data", "", "brokenPhoto"],
  ["photos[1].data", undefined, "brokenPhoto"],
])("%s = %j is rejected as %s", async (location, value, reason) => {
  await expectRejection(buildBackupWith(location, value), { reason, location });
});

test.each([
  ["version", "1"],
  ["profile", undefined],
  ["profile", []],
  ["profile.nameA", "x".repeat(21)],
  ["profile.nameA", "  "],
  ["profile.nameB", 7],
  ["profile.emojiA", "ab"],
  ["settings.language", "it"],
  ["settings.weeklyTime", "24:00"],
  ["settings.city.lat", 91],
  ["categories[0].times", []],
  ["categories[0].times", [{ toString: 1 }]],
  ["categories[0].enabled", "true"],
  ["categories[0].builtInKey", "skydiving"],
  ["anniversaries[0].reminderDaysBefore", 2],
  ["records", { r1: {} }],
  ["records[1]", null],
  ["records[1].id", ""],
  ["records[1].rating", "5"],
  ["records[1].rating", 6],
  ["records[1].status", "maybe"],
  ["records[1].note", "a\0b"],
  ["photos", undefined],
  ["photos[1].width", 0],
])("%s = %j is rejected as invalidField", async (location, value) => {
  await expectRejection(buildBackupWith(location, value), {
    reason: "invalidField",
    location,
  });
});

test("a photo without its record is rejected as orphanPhoto", async () => {
  await expectRejection(buildBackupWith("photos[1].recordId", "missing"), {
    reason: "orphanPhoto",
    location: "photos[1]",
  });
});
