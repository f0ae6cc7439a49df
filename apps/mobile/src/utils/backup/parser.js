import { JSONParser } from "@streamparser/json";
import { BackupError } from "./backupError";
import { LIST_SECTIONS, VALUE_SECTIONS } from "./format";
import { createStructureGuard } from "./structureGuard";

const PARSER_OPTIONS = {
  paths: [
    ...VALUE_SECTIONS.map((section) => `$.${section}`),
    ...LIST_SECTIONS.map((section) => `$.${section}.*`),
  ],
  keepStack: false,
  // Unbuffered, each non-ASCII run is decoded alone and loses a leading U+FEFF.
  stringBufferSize: 65_536,
};
const UTF16_BYTE_ORDER_MARKS = [0xfffe, 0xfeff];

function toBackupError(error, chunk) {
  if (error instanceof BackupError) return error;
  // The parser's fatal TextDecoder throws a TypeError.
  const isEncodingError =
    error.name === "TypeError" ||
    UTF16_BYTE_ORDER_MARKS.includes((chunk[0] << 8) | chunk[1]);
  return new BackupError(isEncodingError ? "encoding" : "notJson", {
    cause: error,
  });
}

/**
 * Turns the chunks of a backup file into entries, { section, index, value }:
 * one for a value section, and one for each item of a list section.
 */
export function createBackupParser() {
  const parser = new JSONParser(PARSER_OPTIONS);
  const guard = createStructureGuard();
  const entries = [];

  parser.onToken = guard.checkToken;
  parser.onValue = ({ key, value, stack }) => {
    if (stack.length === 1) {
      entries.push({ section: key, value });
    } else if (guard.hasSection(stack[1].key)) {
      entries.push({ section: stack[1].key, index: key, value });
    }
  };

  return {
    hasSection: guard.hasSection,

    /** Returns the entries that `chunk` completes. */
    parseChunk(chunk) {
      guard.countChunk(chunk.length);
      try {
        parser.write(chunk);
      } catch (error) {
        throw toBackupError(error, chunk);
      }
      return entries.splice(0);
    },

    assertComplete() {
      if (parser.isEnded) return;
      if (guard.isInsideRoot()) throw new BackupError("truncated");
      try {
        parser.end();
      } catch (error) {
        throw new BackupError("notJson", { cause: error });
      }
      throw new BackupError("empty");
    },
  };
}
