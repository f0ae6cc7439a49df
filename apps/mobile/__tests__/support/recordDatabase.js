import { createServicesWithData } from "./backupData";
import { buildRecord } from "./factories";

/** Returns an onboarded database with one record per entry of `recordOverrides`. */
export async function createRecordDatabase(recordOverrides, otherData) {
  const { database } = await createServicesWithData({
    records: recordOverrides.map(buildRecord),
    ...otherData,
  });
  return database;
}

export function listIds(rows) {
  return rows.map(({ id }) => id);
}
