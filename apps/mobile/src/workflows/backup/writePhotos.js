import { fromByteArray } from "base64-js";
import { toUnclosedJson } from "@/utils/backup/format";
import { hasJpegSignature } from "@/utils/backup/photoData";
import { withReader } from "./fileAccess";

// A multiple of 3, so that only the last chunk's base64 has padding.
const CHUNK_BYTE_COUNT = 3 * 16_384;

async function readChunk(reader, offset) {
  const chunk = await reader.read(CHUNK_BYTE_COUNT);
  if (chunk.length !== Math.min(CHUNK_BYTE_COUNT, reader.size - offset)) {
    throw new Error(`Short read at offset ${offset} of ${reader.size} bytes`);
  }
  return chunk;
}

async function writeBase64(reader, firstChunk, writeText) {
  await writeText(fromByteArray(firstChunk));
  let offset = firstChunk.length;
  while (offset < reader.size) {
    const chunk = await readChunk(reader, offset);
    await writeText(fromByteArray(chunk));
    offset += chunk.length;
  }
}

/**
 * Streams the items of the photos section and returns their count. It skips a
 * missing file, and a damaged one that would make import reject the whole backup.
 */
export async function writePhotos(files, photos, writeText, onPhotoDone) {
  let writtenCount = 0;

  async function writePhoto(fields, reader) {
    const firstChunk = await readChunk(reader, 0);
    if (!hasJpegSignature(firstChunk)) return;
    const separator = writtenCount === 0 ? "\n" : ",\n";
    await writeText(`${separator}${toUnclosedJson(fields)},"data":"`);
    await writeBase64(reader, firstChunk, writeText);
    await writeText('"}');
    writtenCount += 1;
  }

  for (const { filePath, ...fields } of photos) {
    if (await files.hasFile(filePath)) {
      const uri = await files.getUri(filePath);
      await withReader(files, uri, (reader) => writePhoto(fields, reader));
    }
    onPhotoDone();
  }
  return writtenCount;
}
