import { randomBytes } from "node:crypto";
import * as fc from "fast-check";
import { eraseAllData } from "@/workflows/erase";
import { changeCity } from "@/workflows/weather";
import { userDataArbitrary } from "../../support/backupArbitraries";
import {
  buildJpeg,
  buildPhoto,
  createServicesWithData,
  readUserData,
} from "../../support/backupData";
import {
  exportToBuffer,
  importIntoFreshInstall,
  replaceWithContent,
  stageContent,
} from "../../support/backupFiles";
import { buildAnniversary, buildRecord } from "../../support/factories";

async function runRoundTrip(data) {
  const services = await createServicesWithData(data);
  return importIntoFreshInstall(await exportToBuffer(services));
}

test("export, erase and import restore every field and every photo's bytes", async () => {
  const property = fc.asyncProperty(userDataArbitrary, async (data) => {
    const services = await createServicesWithData(data);
    await changeCity(services, data.settings.city);
    const expected = await readUserData(services);
    expected.settings.exportPromptBaseline = data.records.length;

    const backup = await exportToBuffer(services);
    await eraseAllData(services);

    expect(await replaceWithContent(services, backup)).toEqual(expected);
  });
  await fc.assert(property, { numRuns: 40 });
});

test("a phone's own export has no conflict and no new record", async () => {
  const property = fc.asyncProperty(userDataArbitrary, async (data) => {
    const services = await createServicesWithData(data);
    const preview = await stageContent(
      services,
      await exportToBuffer(services),
    );
    expect(preview).toMatchObject({
      conflicts: [],
      newRecordCount: 0,
      lostRecordCount: 0,
    });
  });
  await fc.assert(property, { numRuns: 15 });
});

test.each([
  "%{count} $& 100%",
  "'; DROP TABLE x; --",
  "<b>bold</b>",
  '"}],"photos":[{',
  "back\\slash\\u0041\\",
  "a\r\nb\tc\u2028d",
  "a\ufeffb",
  " padded ",
  "null",
  "007",
])("the text %j is restored verbatim", async (text) => {
  const restored = await runRoundTrip({
    profile: { nameA: text },
    anniversaries: [buildAnniversary({ title: text })],
    records: [buildRecord({ note: text, placeName: text })],
  });
  expect(restored).toMatchObject({
    profile: { nameA: text },
    anniversaries: [{ title: text }],
    records: [{ note: text, placeName: text }],
  });
});

test("a note of 2,000 multi-code-point emoji is restored across chunk boundaries", async () => {
  const note = "👩‍❤️‍👨".repeat(2000);
  const records = ["a", "b", "c"].map((id) => buildRecord({ id, note }));
  expect((await runRoundTrip({ records })).records).toMatchObject(records);
});

test.each([49_151, 49_152, 49_153, 300_001])(
  "a photo of %i bytes is restored",
  async (byteCount) => {
    const bytes = Buffer.concat(
      [buildJpeg(""), randomBytes(byteCount)],
      byteCount,
    );
    const photos = [
      buildPhoto({ recordId: "r1", data: bytes.toString("base64") }),
    ];
    const restored = await runRoundTrip({
      records: [buildRecord({ id: "r1" })],
      photos,
    });
    expect(restored.photos).toEqual(photos);
  },
);

test("records that span several pages and batches are all restored", async () => {
  const records = Array.from({ length: 1000 }, () => buildRecord());
  const restored = await runRoundTrip({ records });
  expect(restored.records.map(({ id }) => id)).toEqual(
    records.map(({ id }) => id).sort(),
  );
});
