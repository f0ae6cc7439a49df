import { stageBackup } from "@/workflows/backup/stageBackup";
import { buildBackup, stageContent } from "../../support/backupFiles";
import { createTestServices } from "../../support/testServices";

const HEADER = '{"format":"twospin-backup","version":1,';

/** Stages a file that starts with `prefix` and then repeats `pattern` without end. */
async function stageEndlessFile({ prefix, pattern, size = 7e9 }) {
  const services = await createTestServices();
  let readByteCount = 0;
  services.files.openReader = async () => ({
    size,
    async read(maxByteCount) {
      const repeatCount = Math.floor(maxByteCount / pattern.length);
      const bytes = Buffer.from(
        readByteCount === 0 ? prefix : pattern.repeat(repeatCount),
      );
      readByteCount += bytes.length;
      return bytes;
    },
    async close() {},
  });
  const [outcome] = await Promise.allSettled([
    stageBackup(services, "cache://endless"),
  ]);
  return { reason: outcome.reason?.reason, readByteCount };
}

function buildNestedArray(depth) {
  return JSON.parse("[".repeat(depth) + "]".repeat(depth));
}

test("a file over 8 GB is rejected without a read", async () => {
  const result = await stageEndlessFile({
    prefix: HEADER,
    pattern: " ",
    size: 8e9 + 1,
  });
  expect(result).toEqual({ reason: "fileTooLarge", readByteCount: 0 });
});

test.each([
  ["record list", "tooManyRecords", '"records":[', "0,", 500_000],
  ["photo", "valueTooLarge", '"photos":[{"data":"', "A", 20_200_000],
  [
    "unknown value",
    "valueTooLarge",
    '"extra":[',
    `"${"x".repeat(1000)}",`,
    20_200_000,
  ],
  ["nesting", "tooDeep", '"extra":', "[", 100_000],
])(
  "an endless %s is rejected as %s at the limit",
  async (_, reason, start, pattern, maxByteCount) => {
    const result = await stageEndlessFile({ prefix: HEADER + start, pattern });
    expect(result.reason).toBe(reason);
    expect(result.readByteCount).toBeLessThan(maxByteCount);
  },
);

test.each([
  [200_000, "invalidField"],
  [200_001, "tooManyRecords"],
])("%i invalid records are rejected as %s", async (count, reason) => {
  const backup = buildBackup({ records: Array(count).fill(0) });
  await expect(
    stageContent(await createTestServices(), backup),
  ).rejects.toMatchObject({ reason });
});

test("nesting of 16 is accepted", async () => {
  const backup = buildBackup({ extra: buildNestedArray(15) });
  const preview = await stageContent(await createTestServices(), backup);
  expect(preview.recordCount).toBe(2);
});

test("nesting of 17 is rejected", async () => {
  const backup = buildBackup({ extra: buildNestedArray(16) });
  await expect(
    stageContent(await createTestServices(), backup),
  ).rejects.toMatchObject({ reason: "tooDeep" });
});

test("the value limit applies to each list item, not to the list", async () => {
  const extra = "x".repeat(10_200_000);
  const photos = buildBackup().photos.map((photo) => ({ ...photo, extra }));
  const preview = await stageContent(
    await createTestServices(),
    buildBackup({ photos }),
  );
  expect(preview.photoCount).toBe(2);
});
