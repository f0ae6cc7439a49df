/**
 * ImageEncoder: encodeJpeg(uri, { maxSide, quality }) resolves to
 * { uri, width, height } of a temporary JPEG that is upright, free of metadata,
 * at most `maxSide` pixels on its long side and never enlarged. `quality` is
 * between 0 and 1. It rejects with UnreadableImageError when the file at `uri`
 * cannot be decoded.
 */
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { UnreadableImageError } from "@/utils/photos";

function getScaledSize({ width, height }, scale) {
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

export const imageEncoder = {
  async encodeJpeg(uri, { maxSide, quality }) {
    const context = ImageManipulator.manipulate(uri);
    let original;
    let resized;
    try {
      // The picker's dimensions may be 0 or unrotated, so measure the pixels.
      original = await context.renderAsync();
      const scale = maxSide / Math.max(original.width, original.height);
      if (scale < 1) {
        context.resize(getScaledSize(original, scale));
        resized = await context.renderAsync();
      }
      const output = await (resized ?? original).saveAsync({
        format: SaveFormat.JPEG,
        compress: quality,
      });
      return { uri: output.uri, width: output.width, height: output.height };
    } catch (cause) {
      const ErrorType = original ? Error : UnreadableImageError;
      throw new ErrorType(`Cannot encode the image at uri ${uri}`, { cause });
    } finally {
      // A decoded photo holds tens of megabytes until it is released.
      resized?.release();
      original?.release();
      context.release();
    }
  },
};
