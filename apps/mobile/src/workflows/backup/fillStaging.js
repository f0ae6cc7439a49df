import { insertStagedBatch } from "@/db/backup/stagedRecords";
import {
  parseAnniversary,
  parseCategory,
  parseInstant,
  parsePhoto,
  parseProfile,
  parseRecord,
  parseSettings,
} from "@/utils/backup/entities";
import { addMissingBuiltIns } from "@/utils/backup/mergeCategories";
import { decodePhotoData } from "@/utils/backup/photoData";
import { createReferenceChecker } from "@/utils/backup/referenceChecker";
import { getPhotoPath } from "@/utils/photos";
import { withWriter } from "./fileAccess";
import { readBackup } from "./readBackup";

const RECORDS_PER_BATCH = 200;
const VALUE_PARSERS = {
  exportedAt: parseInstant,
  profile: parseProfile,
  settings: parseSettings,
};
const ITEM_PARSERS = {
  categories: parseCategory,
  anniversaries: parseAnniversary,
  records: parseRecord,
  photos: parsePhoto,
};

/** Validates the file at `uri` into `staging`, which the caller discards on failure. */
export async function fillStaging(services, staging, uri, progress) {
  const { database, files, createId } = services;
  const references = createReferenceChecker();
  const bufferedRecords = [];

  async function flushRecords() {
    const records = bufferedRecords.splice(0);
    await database.runTransaction((transaction) =>
      insertStagedBatch(transaction, staging.id, staging.batchCount, records),
    );
    staging.batchCount += 1;
    staging.recordCount += records.length;
  }

  async function stagePhoto(photo, data, location) {
    const filePath = getPhotoPath(createId());
    // Listed before the write, so that a partial file is discarded too.
    staging.photos.push({ ...photo, filePath });
    await withWriter(files, filePath, async (writer) => {
      for (const bytes of decodePhotoData(data, `${location}.data`)) {
        await writer.write(bytes);
        await progress.yieldIfDue();
      }
    });
  }

  async function stageItem(section, value, location) {
    const item = ITEM_PARSERS[section](value, location);
    references.addItem(section, item, location);
    if (section === "photos") {
      await stagePhoto(item, value.data, location);
    } else if (section === "records") {
      bufferedRecords.push(item);
      if (bufferedRecords.length === RECORDS_PER_BATCH) await flushRecords();
    } else {
      staging[section].push(item);
    }
  }

  await readBackup(files, uri, progress, async ({ section, index, value }) => {
    if (section in ITEM_PARSERS) {
      await stageItem(section, value, `${section}[${index}]`);
    } else if (section in VALUE_PARSERS) {
      staging[section] = VALUE_PARSERS[section](value, section);
    }
  });
  references.assertNoOrphanPhotos();
  await flushRecords();
  staging.categories = addMissingBuiltIns(
    staging.categories,
    new Date().toISOString(),
  );
}
