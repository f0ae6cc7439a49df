import { toByteArray } from "base64-js";
import { BackupError } from "./backupError";

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
// A multiple of 4, so that each slice is valid base64.
const SLICE_CHARACTER_COUNT = 4 * 16_384;
const NON_BASE64_CHARACTER = /[^A-Za-z0-9+/]/;
const PADDINGS = ["=", "=="];

export function hasJpegSignature(bytes) {
  return JPEG_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

/** Yields `data` as byte slices; throws unless it is the base64 of a JPEG. */
export function* decodePhotoData(data, location) {
  function assertValid(condition) {
    if (!condition) throw new BackupError("brokenPhoto", { location });
  }

  assertValid(typeof data === "string" && data !== "" && data.length % 4 === 0);
  for (let offset = 0; offset < data.length; offset += SLICE_CHARACTER_COUNT) {
    const slice = data.slice(offset, offset + SLICE_CHARACTER_COUNT);
    // base64-js decodes an invalid character as 0 instead of throwing.
    const endIndex = slice.search(NON_BASE64_CHARACTER);
    assertValid(
      endIndex === -1 || PADDINGS.includes(data.slice(offset + endIndex)),
    );
    const bytes = toByteArray(slice);
    assertValid(offset > 0 || hasJpegSignature(bytes));
    yield bytes;
  }
}
