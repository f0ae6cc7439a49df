import { deleteAnniversary, upsertAnniversaries } from "@/db/anniversaries";
import { createMemoryScheduler } from "../../../../dev/standIns/memoryScheduler";
import { buildAnniversary } from "./factories";
import { createOnboardedServices } from "./testServices";

const IOS_PENDING_LIMIT = 64;

/** Adds `changeCount`, and rejects a call that exceeds IOS_PENDING_LIMIT. */
function createCountingScheduler() {
  const scheduler = createMemoryScheduler({ permission: "granted" });
  scheduler.changeCount = 0;
  for (const name of ["schedule", "scheduleWeekly", "cancel"]) {
    const method = scheduler[name];
    scheduler[name] = async (...args) => {
      scheduler.changeCount += 1;
      const result = await method(...args);
      if (scheduler.getPending().length > IOS_PENDING_LIMIT) {
        throw new Error(`${name} exceeded ${IOS_PENDING_LIMIT} notifications`);
      }
      return result;
    };
  }
  return scheduler;
}

export function createReminderServices() {
  return createOnboardedServices({ scheduler: createCountingScheduler() });
}

export function saveAnniversaries({ database }, anniversaryOverrides) {
  return database.runTransaction((transaction) =>
    upsertAnniversaries(
      transaction,
      anniversaryOverrides.map(buildAnniversary),
    ),
  );
}

export function removeAnniversary({ database }, anniversaryId) {
  return database.runTransaction((transaction) =>
    deleteAnniversary(transaction, anniversaryId),
  );
}
