import * as fc from "fast-check";
import {
  countCharacters,
  foldText,
  getFirstLine,
  getPlaceKey,
  isSingleEmoji,
} from "@/utils/text";

describe("countCharacters", () => {
  test.each([
    [`${"a".repeat(19)}😀`, 20],
    ["👩‍❤️‍👨", 1],
    ["  Mia  ", 3],
    ["e\u0301", 1],
  ])("counts %j as %i", (text, expectedCount) => {
    expect(countCharacters(text)).toBe(expectedCount);
  });
});

describe("isSingleEmoji", () => {
  test.each(["😀", "👩‍❤️‍👨", "🇰🇷", "👍🏽", "❤️", "1️⃣"])("accepts %s", (text) => {
    expect(isSingleEmoji(text)).toBe(true);
  });

  test.each(["", "a", "1", "가", "😀😀", "😀a"])("rejects %j", (text) => {
    expect(isSingleEmoji(text)).toBe(false);
  });
});

describe("foldText", () => {
  test.each([
    ["CAFÉ", "cafe"],
    ["Đà Nẵng", "da nang"],
    ["Straße", "strasse"],
    ["Ёлка", "елка"],
    ["ＴＯＫＹＯ", "tokyo"],
    ["서울", "서울"],
    ["\u2764\ufe0f", "\u2764"],
    ["ガーデン", "ガーデン"],
  ])("folds %s to %s", (text, expectedText) => {
    expect(foldText(text)).toBe(expectedText);
  });

  test("returns the same value for composed and decomposed input", () => {
    fc.assert(
      fc.property(fc.string({ unit: "grapheme" }), (text) => {
        expect(foldText(text.normalize("NFD"))).toBe(foldText(text));
      }),
    );
  });
});

test("getPlaceKey ignores padding, case and composition", () => {
  const keys = [" Café Luna", "CAFÉ LUNA", "Cafe\u0301 Luna"].map(getPlaceKey);
  expect(new Set(keys)).toEqual(new Set(["café luna"]));
});

test("getFirstLine skips leading blank lines", () => {
  expect(getFirstLine("\n\nFirst\r\nSecond")).toBe("First");
});
