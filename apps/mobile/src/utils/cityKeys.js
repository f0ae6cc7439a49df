// The build script loads this module in Node, which requires the extension.
import { foldText } from "./text.js";

const WORD_SEPARATORS = /[\s\-–—.,/()=・·゠]+/;
const IGNORED_CHARACTERS = /['`‘ʻʼʾʿー]/g;

const HIRAGANA = /[ぁ-ゖ]/g;
const KATAKANA_OFFSET = 0x60;

// Foreign names have two Japanese spellings: ヴェネツィア and ベネチア.
const KATAKANA_VARIANTS = {
  ヴァ: "バ",
  ヴィ: "ビ",
  ヴェ: "ベ",
  ヴォ: "ボ",
  ヴ: "ブ",
  ツィ: "チ",
};
const KATAKANA_VARIANT_PATTERN = new RegExp(
  Object.keys(KATAKANA_VARIANTS).join("|"),
  "g",
);

const FINAL_JAMO = "ᆨᆩᆫᆮᆯᆷᆸᆺᆻᆼᆽᆾᆿᇀᇁᇂ";
const INITIAL_JAMO = "ᄀᄁᄂᄃᄅᄆᄇᄉᄊᄋᄌᄎᄏᄐᄑᄒ";
const FINAL_JAMO_PATTERN = new RegExp(`[${FINAL_JAMO}]`, "g");

function convertToKatakana(hiragana) {
  return String.fromCharCode(hiragana.charCodeAt(0) + KATAKANA_OFFSET);
}

function convertToInitialJamo(finalJamo) {
  return INITIAL_JAMO[FINAL_JAMO.indexOf(finalJamo)];
}

/**
 * Folds a name or a query into words. Hangul is decomposed so that each state
 * of a Korean keyboard (부, 붓, 부사) is a prefix of the complete name (부산).
 */
export function splitCityWords(text) {
  return foldText(text)
    .replace(HIRAGANA, convertToKatakana)
    .replace(KATAKANA_VARIANT_PATTERN, (kana) => KATAKANA_VARIANTS[kana])
    .normalize("NFD")
    .replace(FINAL_JAMO_PATTERN, convertToInitialJamo)
    .replace(IGNORED_CHARACTERS, "")
    .split(WORD_SEPARATORS)
    .filter(Boolean);
}

/** A key has no word separators, so "ha noi" and "hanoi" are equal. */
export function getCityKey(text) {
  return splitCityWords(text).join("");
}
