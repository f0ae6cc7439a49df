import * as fc from "fast-check";
import ICAL from "ical.js";
import { createCalendarFile } from "@/utils/calendarFile";
import { METACHARACTER_TEXTS } from "../support/metacharacterTexts";
import { describeInTimeZones } from "../support/timeZones";

const EVENT = { id: "event-1", title: "Picnic", date: "2027-03-14" };
const LONG_EMOJI_TITLE = "👩‍❤️‍👨🇰🇷👍🏽😀".repeat(15);

/** The UTF-8 round trip corrupts a surrogate pair that a fold has split. */
function createFileText(overrides) {
  return Buffer.from(createCalendarFile({ ...EVENT, ...overrides })).toString();
}

function roundTripEvent(overrides) {
  const calendar = new ICAL.Component(ICAL.parse(createFileText(overrides)));
  const components = calendar.getAllSubcomponents("vevent");
  expect(components).toHaveLength(1);
  return new ICAL.Event(components[0]);
}

function listOccurrences(event, count) {
  const iterator = event.iterator();
  return Array.from({ length: count }, () => iterator.next().toString());
}

describeInTimeZones(() => {
  test.each([
    ["2027-01-01", "2027-01-02"],
    ["2027-12-31", "2028-01-01"],
    ["2027-03-28", "2027-03-29"],
    ["2018-11-03", "2018-11-04"],
    ["2018-11-04", "2018-11-05"],
  ])("%s is an all-day event with the exclusive end %s", (date, endDay) => {
    const { startDate, endDate } = roundTripEvent({ date });
    expect([startDate.toString(), endDate.toString()]).toEqual([date, endDay]);
  });

  test("a yearly 29 February falls on 28 February in common years", () => {
    const event = roundTripEvent({ date: "2024-02-29", repeatsYearly: true });
    expect(listOccurrences(event, 5)).toEqual([
      "2024-02-29",
      "2025-02-28",
      "2026-02-28",
      "2027-02-28",
      "2028-02-29",
    ]);
  });
});

test("a yearly 28 February stays on the 28th in a leap year", () => {
  const event = roundTripEvent({ date: "2027-02-28", repeatsYearly: true });
  expect(listOccurrences(event, 2)).toEqual(["2027-02-28", "2028-02-28"]);
});

test("an event without repeatsYearly does not recur", () => {
  expect(roundTripEvent({}).isRecurring()).toBe(false);
});

describe.each([
  ["title", "summary"],
  ["location", "location"],
  ["description", "description"],
])("the %s", (field, property) => {
  test.each(["Wine, cheese; bread: 🥖", "C:\\new", ...METACHARACTER_TEXTS])(
    "keeps %j",
    (text) => expect(roundTripEvent({ [field]: text })[property]).toBe(text),
  );

  test.each(["\n", "\r", "\r\n"])("escapes the line break %j", (lineBreak) => {
    const lines = ["One", "END:VEVENT", "BEGIN:VEVENT"];
    const event = roundTripEvent({ [field]: lines.join(lineBreak) });
    expect(event[property]).toBe(lines.join("\n"));
  });
});

test.each(["", "a", "ab", "abc"])(
  "a folded emoji title with the prefix %j is unchanged",
  (prefix) => {
    const title = prefix + LONG_EMOJI_TITLE;
    expect(roundTripEvent({ title }).summary).toBe(title);
  },
);

test("any title of printable characters is unchanged", () => {
  const options = { unit: "grapheme", maxLength: 60, size: "max" };
  fc.assert(
    fc.property(fc.string(options), (title) => {
      expect(roundTripEvent({ title }).summary).toBe(title);
    }),
  );
});

test("every line ends in CRLF and has at most 75 octets", () => {
  const lines = createFileText({ title: LONG_EMOJI_TITLE }).split("\r\n");
  expect(lines.at(-1)).toBe("");
  expect(lines.filter((line) => /[\r\n]/.test(line))).toEqual([]);
  expect(lines.filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
});

test("an empty location and description are omitted", () => {
  const event = roundTripEvent({ location: null, description: "" });
  expect([event.location, event.description]).toEqual([null, null]);
});

test("the UID depends on the id only", () => {
  const { uid } = roundTripEvent({});
  expect(roundTripEvent({ title: "Edited" }).uid).toBe(uid);
  expect(roundTripEvent({ id: "event-2" }).uid).not.toBe(uid);
});

test("a line break in an imported id adds no property", () => {
  expect(roundTripEvent({ id: "a\r\nLOCATION:b" }).location).toBeNull();
});
