// A segment of at least this angle and radius has room for larger labels.
const WIDE_SEGMENT_RADIUS = 140;
const WIDE_SEGMENT_DEGREES = 40;
const MIN_EMOJI_SIZE = 11;
const RIM_GAP = 3;
const NAME_GAP = 3;
const NAME_FONT_SIZES = [16, 14, 12, 11, 10, 9];
// Estimated glyph widths, relative to the font size.
const NARROW_GLYPHS = " fijlrt";
const NARROW_GLYPH_WIDTH = 0.38;
const LOWERCASE_GLYPH_WIDTH = 0.6;
const UPPERCASE_GLYPH_WIDTH = 0.75;
const FIRST_WIDE_CODE_POINT = 0x2600;

function estimateGlyphWidth(character) {
  if (character.codePointAt(0) >= FIRST_WIDE_CODE_POINT) return 1;
  if (NARROW_GLYPHS.includes(character)) return NARROW_GLYPH_WIDTH;
  const isUppercase = character !== character.toLowerCase();
  return isUppercase ? UPPERCASE_GLYPH_WIDTH : LOWERCASE_GLYPH_WIDTH;
}

function estimateTextWidth(text, fontSize) {
  let width = 0;
  for (const character of text) {
    width += fontSize * estimateGlyphWidth(character);
  }
  return width;
}

/**
 * Lays out a segment's emoji and name along its middle radius. Distances are from
 * the wheel's center. `nameFontSize` is undefined when the name does not fit.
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
  const maxNameFontSize = Math.max(10, Math.ceil(emojiSize / 2));
  const nameFontSize = NAME_FONT_SIZES.find((fontSize) => {
    const nameStart =
      nameEnd - estimateTextWidth(segment.category.label, fontSize);
    return (
      ringCount === 1 &&
      fontSize <= maxNameFontSize &&
      nameStart >= hubRadius + NAME_GAP &&
      nameStart * radians >= fontSize * 0.85
    );
  });
  return {
    emojiSize,
    emojiBoxSize,
    emojiStart,
    ringCount,
    nameEnd,
    nameFontSize,
  };
}
