import { shiftDay, toDay } from "@/utils/days";
import { buildPhoto } from "../../support/backupData";
import {
  buildBackup,
  buildBackupWith,
  importIntoFreshInstall,
  replaceWithContent,
} from "../../support/backupFiles";
import { buildCategory, buildRecord } from "../../support/factories";
import { createTestServices } from "../../support/testServices";

const JSON_TEXT = JSON.stringify(buildBackup());
const OPTIONAL_FIELDS = ["ideaKey", "placeName", "rating", "note", "name"];

function stringifyWithEntries(transformEntries) {
  return JSON.stringify(buildBackup(), (key, value) =>
    value?.constructor === Object
      ? Object.fromEntries(transformEntries(Object.entries(value)))
      : value,
  );
}

function escapeCharacter(character) {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`;
}

test.each([
  ["a byte-order mark", `\ufeff${JSON_TEXT}`],
  ["indentation", JSON.stringify(buildBackup(), null, "\t")],
  [
    "CRLF",
    `${JSON.stringify(buildBackup(), null, 2)}\n`.replaceAll("\n", "\r\n"),
  ],
  [
    "escaped characters",
    JSON_TEXT.replace(/[^ -~]/g, escapeCharacter).replaceAll("/", "\\/"),
  ],
  ["reversed key order", stringifyWithEntries((entries) => entries.reverse())],
  [
    "unknown fields",
    stringifyWithEntries((entries) => [
      ["extra", ["records", [1]]],
      ...entries,
    ]),
  ],
  [
    "__proto__ keys",
    JSON_TEXT.replaceAll("{", '{"__proto__":{"isLockEnabled":true},'),
  ],
  ["device-only settings", buildBackupWith("settings.isLockEnabled", true)],
  [
    "a notification id",
    buildBackupWith("anniversaries[0].notificationId", "n1"),
  ],
  [
    "empty optional fields omitted",
    stringifyWithEntries((entries) =>
      entries.filter(([key, value]) => value || !OPTIONAL_FIELDS.includes(key)),
    ),
  ],
  ["an unknown ideaKey", buildBackupWith("records[0].ideaKey", "cafe.idea9")],
  ["a blank placeName", buildBackupWith("records[0].placeName", " ")],
  [
    "an instant with an offset",
    buildBackupWith("records[0].createdAt", "2026-01-01T21:00:00+09:00"),
  ],
  [
    "an instant with a space and a compact offset",
    buildBackupWith("records[0].createdAt", "2026-01-01 07:00:00-0500"),
  ],
])("a file with %s imports like a clean one", async (_, content) => {
  expect(await importIntoFreshInstall(content)).toEqual(
    await importIntoFreshInstall(JSON_TEXT),
  );
});

test("a record whose category was deleted keeps its snapshot", async () => {
  const record = buildRecord({
    id: "r1",
    categoryId: "deleted",
    categoryNameSnapshot: "Pottery",
  });
  const { records } = await importIntoFreshInstall(
    buildBackup({ records: [record] }),
  );
  expect(records).toMatchObject([record]);
});

test("missing built-ins are seeded", async () => {
  const { categories } = await importIntoFreshInstall(
    buildBackup({ categories: [] }),
  );
  expect(categories.map(({ id }) => id)).toEqual(
    buildBackup().categories.map(({ id }) => id),
  );
});

test("a seeded built-in does not overwrite a custom category with its id", async () => {
  const category = buildCategory({ id: "builtin-cafe" });
  const { categories } = await importIntoFreshInstall(
    buildBackup({ categories: [category] }),
  );
  expect(categories).toHaveLength(33);
  expect(categories).toContainEqual(category);
});

test("a first date that is tomorrow in this time zone is accepted", async () => {
  const tomorrow = shiftDay(toDay(new Date()), 1);
  const { profile } = await importIntoFreshInstall(
    buildBackupWith("profile.firstDate", tomorrow),
  );
  expect(profile.firstDate).toBe(tomorrow);
});

test.each([
  "../../SQLite/twospin.db",
  "/absolute",
  "file:///a",
  "..\\a",
  "__proto__",
])("the id and filePath %j do not reach a path on disk", async (id) => {
  const services = await createTestServices({ createId: () => "generated" });
  const photo = buildPhoto({ id, recordId: id });
  const { photos } = await replaceWithContent(
    services,
    buildBackup({
      records: [buildRecord({ id })],
      photos: [{ ...photo, filePath: id }],
    }),
  );

  const storedUris = [...services.files.contents.keys()].filter(
    (uri) => !uri.startsWith("cache://"),
  );
  expect(storedUris).toEqual(["memory://photos/generated.jpg"]);
  expect(photos).toEqual([photo]);
});
