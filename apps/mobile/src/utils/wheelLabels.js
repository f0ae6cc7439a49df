import { estimateTextWidth } from "./textWidth";

// A segment of at least this angle and radius has room for larger labels.
const WIDE_SEGMENT_RADIUS = 140;
const WIDE_SEGMENT_DEGREES = 40;
const MIN_EMOJI_SIZE = 11;
const RIM_GAP = 3;
const NAME_GAP = 3;
const NAME_FONT_SIZES = [16, 14, 13, 12, 11, 10, 9];
// The width that a segment needs at a name's inner end, relative to the font size.
const MIN_WIDTHS_BY_LINE_COUNT = { 1: 0.85, 2: 2.1 };

/** Lists `name` on one line, then on two at each of its spaces. */
function listLineBreaks(name) {
  const words = name.split(" ");
  const twoLineOptions = words
    .slice(1)
    .map((_, index) => [
      words.slice(0, index + 1).join(" "),
      words.slice(index + 1).join(" "),
    ]);
  return [[name], ...twoLineOptions];
}

/** Returns the largest { fontSize, lines } that fits between `start` and `end`. */
function fitName(name, { start, end, radians, maxFontSize }) {
  const options = listLineBreaks(name);
  const fontSizes = NAME_FONT_SIZES.filter((size) => size <= maxFontSize);
  for (const fontSize of fontSizes) {
    const lines = options.find((option) => {
      const widths = option.map((line) => estimateTextWidth(line, fontSize));
      const nameStart = end - Math.max(...widths);
      const minWidth = fontSize * MIN_WIDTHS_BY_LINE_COUNT[option.length];
      return nameStart >= start && nameStart * radians >= minWidth;
    });
    if (lines) return { fontSize, lines };
  }
  return null;
}

/**
 * Lays out a segment's emoji and name along its middle radius. Distances are from
 * the wheel's center. `name` is { fontSize, lines }, or null when it does not fit.
 */
export function getLabelLayout(segment, segmentIndex, { radius, hubRadius }) {
  const degrees = segment.endAngle - segment.startAngle;
  const radians = (degrees * Math.PI) / 180;
  const isWide =
    degrees >= WIDE_SEGMENT_DEGREES && radius >= WIDE_SEGMENT_RADIUS;
  const maxEmojiSize = radius * (isWide ? 0.19 : 0.135);
  const fittingSize = Math.min(maxEmojiSize, radians * radius * 0.62);
  const emojiSize = Math.max(MIN_EMOJI_SIZE, fittingSize);
  const emojiBoxSize = emojiSize * 1.3;

  // Emojis wider than their segments alternate between concentric rings.
  const maxRingCount = Math.floor(
    (radius - hubRadius - RIM_GAP) / emojiBoxSize,
  );
  const ringCount = Math.min(maxRingCount, Math.ceil(emojiSize / fittingSize));
  const emojiStart =
    radius - RIM_GAP - emojiBoxSize * (1 + (segmentIndex % ringCount));

  const nameEnd = emojiStart - NAME_GAP;
  const name =
    ringCount === 1
      ? fitName(segment.category.label, {
          start: hubRadius + NAME_GAP,
          end: nameEnd,
          radians,
          maxFontSize: Math.max(10, Math.min(emojiSize / 2 + 1, radius / 13)),
        })
      : null;
  return { emojiSize, emojiBoxSize, emojiStart, ringCount, nameEnd, name };
}
