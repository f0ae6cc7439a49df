import { BackupError } from "@/utils/backup/backupError";
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  LIST_SECTIONS,
  MAX_FILE_BYTES,
  MAX_RECORD_COUNT,
} from "@/utils/backup/format";
import { createBackupParser } from "@/utils/backup/parser";
import { MAX_PHOTO_COUNT } from "@/utils/model";
import { withReader } from "./fileAccess";

const CHUNK_BYTE_COUNT = 65_536;
const REQUIRED_SECTIONS = ["exportedAt", "profile", ...LIST_SECTIONS];

/** Calls onChunk({ entries, offset, size }) until the file ends or shouldStop(). */
function parseFile(files, uri, { parser, onChunk, shouldStop }) {
  return withReader(files, uri, async (reader) => {
    const { size } = reader;
    if (size > MAX_FILE_BYTES) throw new BackupError("fileTooLarge");
    let offset = 0;
    while (!shouldStop?.()) {
      const chunk = await reader.read(CHUNK_BYTE_COUNT);
      if (chunk.length === 0) {
        parser.assertComplete();
        break;
      }
      offset += chunk.length;
      const entries = parser.parseChunk(chunk);
      entries.forEach(checkItemLimit);
      await onChunk({ entries, offset, size });
    }
    return offset;
  });
}

function checkItemLimit({ section, index }) {
  const itemsPerRecord = section === "photos" ? MAX_PHOTO_COUNT : 1;
  if (index >= MAX_RECORD_COUNT * itemsPerRecord) {
    throw new BackupError("tooManyRecords", { location: section });
  }
}

function checkHeader({ format, version }) {
  if (format !== BACKUP_FORMAT) throw new BackupError("notBackup");
  if (version === BACKUP_VERSION) return;
  if (typeof version === "number" && version > BACKUP_VERSION) {
    throw new BackupError("newerVersion");
  }
  throw new BackupError("invalidField", { location: "version" });
}

/**
 * Checks format, version and record count, in any key order, without the cost of
 * validation. In a file that the app wrote, it stops at the first photo.
 * Returns the number of bytes read.
 */
async function scanBackup(files, uri, progress) {
  const parser = createBackupParser();
  const header = {};
  const hasHeader = () => "format" in header && "version" in header;
  let isPastRecords = false;
  let hadRecords = false;

  const byteCount = await parseFile(files, uri, {
    parser,
    shouldStop: () => hasHeader() && isPastRecords,
    async onChunk({ entries, offset, size }) {
      for (const { section, value } of entries) {
        if (section === "format" || section === "version")
          header[section] = value;
        isPastRecords = hadRecords && section !== "records";
      }
      hadRecords = parser.hasSection("records");
      if (hasHeader()) checkHeader(header);
      progress.setFraction(offset / (offset + size));
      await progress.yieldIfDue();
    },
  });
  checkHeader(header);
  return byteCount;
}

/** Awaits onEntry({ section, index, value }) for every entry of a supported file. */
export async function readBackup(files, uri, progress, onEntry) {
  const scannedByteCount = await scanBackup(files, uri, progress);
  const parser = createBackupParser();
  await parseFile(files, uri, {
    parser,
    async onChunk({ entries, offset, size }) {
      for (const entry of entries) {
        await onEntry(entry);
        await progress.yieldIfDue();
      }
      progress.setFraction(
        (scannedByteCount + offset) / (scannedByteCount + size),
      );
      await progress.yieldIfDue();
    },
  });

  const location = REQUIRED_SECTIONS.find((name) => !parser.hasSection(name));
  if (location) throw new BackupError("invalidField", { location });
}
