/** Files.openReader() for an object URL, streamed instead of buffered. */
export async function openObjectUrlReader(uri) {
  const response = await fetch(uri);
  const size = Number(response.headers.get("Content-Length"));
  const streamReader = response.body.getReader();
  let buffered = new Uint8Array(0);
  let offset = 0;

  return {
    size,
    // As on a phone, only the last read is shorter than maxByteCount.
    async read(maxByteCount) {
      const bytes = new Uint8Array(Math.min(maxByteCount, size - offset));
      let byteCount = 0;
      while (byteCount < bytes.length) {
        if (buffered.length === 0) buffered = (await streamReader.read()).value;
        const chunk = buffered.subarray(0, bytes.length - byteCount);
        bytes.set(chunk, byteCount);
        byteCount += chunk.length;
        buffered = buffered.subarray(chunk.length);
      }
      offset += bytes.length;
      return bytes;
    },
    close: () => streamReader.cancel(),
  };
}
