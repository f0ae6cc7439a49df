import { MAX_PHOTO_COUNT } from "@/utils/model";
import { BackupError } from "./backupError";
import { LIST_SECTIONS } from "./format";

/** Checks the rules that span items. Sections may arrive in any order. */
export function createReferenceChecker() {
  const idsBySection = new Map(
    LIST_SECTIONS.map((section) => [section, new Set()]),
  );
  const builtInKeys = new Set();
  const photoGroupsByRecordId = new Map();

  function addUniqueKey(keys, key, location) {
    if (keys.has(key)) throw new BackupError("duplicateId", { location });
    keys.add(key);
  }

  function countPhoto({ recordId }, location) {
    const group = photoGroupsByRecordId.get(recordId) ?? { count: 0, location };
    group.count += 1;
    if (group.count > MAX_PHOTO_COUNT) {
      throw new BackupError("tooManyPhotos", { location });
    }
    photoGroupsByRecordId.set(recordId, group);
  }

  return {
    addItem(section, item, location) {
      addUniqueKey(idsBySection.get(section), item.id, `${location}.id`);
      if (item.builtInKey) {
        addUniqueKey(builtInKeys, item.builtInKey, `${location}.builtInKey`);
      }
      if (section === "photos") countPhoto(item, location);
    },

    assertNoOrphanPhotos() {
      for (const [recordId, { location }] of photoGroupsByRecordId) {
        if (!idsBySection.get("records").has(recordId)) {
          throw new BackupError("orphanPhoto", { location });
        }
      }
    },
  };
}
