import { TokenType } from "@streamparser/json";
import { BackupError } from "./backupError";
import {
  LIST_SECTIONS,
  MAX_DEPTH,
  MAX_VALUE_BYTES,
  VALUE_SECTIONS,
} from "./format";

const SECTIONS = [...VALUE_SECTIONS, ...LIST_SECTIONS];
const { COLON, LEFT_BRACE, LEFT_BRACKET, RIGHT_BRACE, RIGHT_BRACKET, STRING } =
  TokenType;

/** Checks the top-level shape and the limits on tokens, before values are built. */
export function createStructureGuard() {
  const startedSections = new Set();
  let depth = 0;
  let previousValue;
  // undefined within an unknown top-level key.
  let section;
  let isSectionStart = false;
  let valueByteCount = 0;

  function throwSectionError(reason) {
    throw new BackupError(reason, { location: section });
  }

  function startSection(key) {
    section = SECTIONS.find((name) => name === key);
    if (startedSections.has(section)) throwSectionError("invalidField");
    if (section) startedSections.add(section);
  }

  function checkToken({ token, value }) {
    const isList = LIST_SECTIONS.includes(section);
    if (depth === 0 && token !== LEFT_BRACE) throw new BackupError("notBackup");
    if (token === STRING && value.length > MAX_VALUE_BYTES) {
      throwSectionError("valueTooLarge");
    }
    // A list section that is not an array counts as missing.
    if (isSectionStart && isList && token !== LEFT_BRACKET) {
      startedSections.delete(section);
    }

    isSectionStart = depth === 1 && token === COLON;
    if (isSectionStart) startSection(previousValue);
    previousValue = value;

    if (token === LEFT_BRACE || token === LEFT_BRACKET) depth += 1;
    if (token === RIGHT_BRACE || token === RIGHT_BRACKET) depth -= 1;
    if (depth > MAX_DEPTH) throwSectionError("tooDeep");
    if (depth <= (isList ? 2 : 1)) valueByteCount = 0;
  }

  return {
    checkToken,
    /** Call before each chunk: an unterminated value produces no token. */
    countChunk(byteCount) {
      if (valueByteCount > MAX_VALUE_BYTES) throwSectionError("valueTooLarge");
      valueByteCount += byteCount;
    },
    isInsideRoot: () => depth > 0,
    hasSection: (name) => startedSections.has(name),
  };
}
