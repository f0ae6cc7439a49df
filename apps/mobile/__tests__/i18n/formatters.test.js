import { createFormatters } from "@/i18n/formatters";
import { describeInTimeZones } from "../support/timeZones";

function buildFormatters({ uses24hourClock = null, ...overrides } = {}) {
  return createFormatters({
    localeTag: "en-US",
    getUses24hourClock: () => uses24hourClock,
    temperatureUnit: "celsius",
    ...overrides,
  });
}

describeInTimeZones(() => {
  test.each([
    ["2027-01-01", "January 1, 2027"],
    ["2018-11-04", "November 4, 2018"],
  ])("the day %s reads %j", (day, expectedText) => {
    expect(buildFormatters().formatDay(day)).toBe(expectedText);
  });

  test("a month keeps its year", () => {
    expect(buildFormatters().formatMonth("2027-01")).toBe("January 2027");
  });

  test("weekday 1 is Monday and 7 is Sunday", () => {
    const { formatWeekday } = buildFormatters();
    expect([formatWeekday(1), formatWeekday(7)]).toEqual(["Monday", "Sunday"]);
  });

  test("a time is not shifted", () => {
    const { formatTime } = buildFormatters({ uses24hourClock: true });
    expect(formatTime("18:30")).toBe("18:30");
  });
});

test.each([
  ["en-GB", "14 March 2027"],
  ["de", "14. März 2027"],
  ["pt-BR", "14 de março de 2027"],
  ["ko", "2027년 3월 14일"],
  ["ja", "2027年3月14日"],
])("a day in %s reads %j", (localeTag, expectedText) => {
  expect(buildFormatters({ localeTag }).formatDay("2027-03-14")).toBe(
    expectedText,
  );
});

test.each([
  ["en-US", false, "00:05", "12:05 AM"],
  ["en-US", false, "12:00", "12:00 PM"],
  ["en-US", true, "00:05", "00:05"],
  ["en-US", null, "18:30", "6:30 PM"],
  ["de-DE", null, "18:30", "18:30"],
  ["de-DE", false, "18:30", "6:30 PM"],
])(
  "%s with uses24hourClock %s shows %s as %j",
  (localeTag, uses24hourClock, time, expectedText) => {
    const { formatTime } = buildFormatters({ localeTag, uses24hourClock });
    // ICU versions differ in the space character before the day period.
    expect(formatTime(time).replace(/\s/g, " ")).toBe(expectedText);
  },
);

test.each([
  ["en-US", 999, "999"],
  ["en-US", 1000, "1,000"],
  ["de-DE", 12345, "12.345"],
])("%s shows the number %i as %j", (localeTag, number, expectedText) => {
  expect(buildFormatters({ localeTag }).formatNumber(number)).toBe(
    expectedText,
  );
});

test.each([
  [12.6, "celsius", "13°C"],
  [-3.2, "celsius", "-3°C"],
  [-0.4, "celsius", "0°C"],
  [12.3, null, "12°C"],
  [0, "fahrenheit", "32°F"],
  [35, "fahrenheit", "95°F"],
  [-17.9, "fahrenheit", "0°F"],
])(
  "%d °C with temperatureUnit %s reads %j",
  (celsius, temperatureUnit, expectedText) => {
    const { formatTemperature } = buildFormatters({ temperatureUnit });
    expect(formatTemperature(celsius)).toBe(expectedText);
  },
);
