/**
 * A fault in the backup file, as opposed to a storage failure. `reason` is one
 * of the codes in docs/backup-format.md; `location` is like "records[12].date".
 */
export class BackupError extends Error {
  constructor(reason, { location, cause } = {}) {
    const suffix = location ? ` at ${location}` : "";
    super(`Invalid backup: ${reason}${suffix}`, { cause });
    this.name = "BackupError";
    this.reason = reason;
    this.location = location;
  }
}
