import { isExtendedPictographic } from "unicode-segmenter/emoji";
import { countGraphemes, splitGraphemes } from "unicode-segmenter/grapheme";

// Each term adds an SQL condition, and SQLite limits expression depth.
const MAX_SEARCH_TERMS = 20;
const COMBINING_MARKS = /[\u0300-\u036f\ufe0f]/g;

// Letters that Unicode normalization does not decompose.
const LETTER_REPLACEMENTS = {
  đ: "d",
  ð: "d",
  ß: "ss",
  ø: "o",
  ł: "l",
  ı: "i",
  æ: "ae",
  œ: "oe",
  ς: "σ",
  "’": "'",
};
const REPLACED_LETTERS = new RegExp(
  `[${Object.keys(LETTER_REPLACEMENTS).join("")}]`,
  "g",
);

const FLAG_OR_KEYCAP = /^([\u{1f1e6}-\u{1f1ff}]{2}|[#*0-9]\ufe0f?\u20e3)$/u;

/** Counts the grapheme clusters of `text` after trimming. */
export function countCharacters(text) {
  return countGraphemes(text.trim());
}

export function isSingleEmoji(text) {
  if (countGraphemes(text) !== 1) return false;
  return (
    isExtendedPictographic(text.codePointAt(0)) || FLAG_OR_KEYCAP.test(text)
  );
}

/** Returns the character that was typed into a field holding `previousValue`. */
export function getTypedCharacter(text, previousValue) {
  const characters = [...splitGraphemes(text.trim())];
  const newCharacters = characters.filter((value) => value !== previousValue);
  return newCharacters.at(-1) ?? characters[0] ?? "";
}

/** Removes case, accents and width variants. Hangul and kana stay composed. */
export function foldText(text) {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(COMBINING_MARKS, "")
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter])
    .normalize("NFC");
}

export function splitSearchTerms(query) {
  return foldText(query)
    .split(/\s+/)
    .filter(Boolean)
    .slice(0, MAX_SEARCH_TERMS);
}

/** Returns the key that groups the spellings of one place. */
export function getPlaceKey(placeName) {
  return placeName.trim().toLowerCase().normalize("NFC");
}

export function getFirstLine(text) {
  return text.trim().split(/\r?\n/, 1)[0];
}
