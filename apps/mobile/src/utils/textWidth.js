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

/** Estimates the width of bold `text`, so that a layout needs no second pass. */
export function estimateTextWidth(text, fontSize) {
  let width = 0;
  for (const character of text) {
    width += fontSize * estimateGlyphWidth(character);
  }
  return width;
}
