import {
  getLeadText,
  getNextReminderDay,
  previewReminder,
} from "@/utils/reminders";
import { buildAnniversary } from "../support/factories";
import { describeInTimeZones } from "../support/timeZones";
import { loadTranslator } from "../support/translators";

describeInTimeZones(() => {
  test.each([
    ["2020-03-03", 3, "2027-01-07T12:00", "2027-02-28"],
    ["2020-03-03", 3, "2028-01-07T12:00", "2028-02-29"],
    ["2024-02-29", 1, "2027-01-07T12:00", "2027-02-27"],
    ["2024-02-29", 1, "2028-01-07T12:00", "2028-02-28"],
    ["2000-12-01", 3, "2027-01-07T12:00", "2027-11-28"],
    ["2020-01-03", 7, "2026-12-20T12:00", "2026-12-27"],
    ["2020-01-03", 7, "2026-12-28T12:00", "2027-12-27"],
    ["2027-01-09", 7, "2027-01-07T12:00", "2028-01-02"],
    ["2020-01-07", 0, "2027-01-07T08:59:59", "2027-01-07"],
    ["2020-01-07", 0, "2027-01-07T09:00:00", "2028-01-07"],
    ["2010-11-05", 1, "2018-11-03T23:30", "2018-11-04"],
  ])(
    "yearly %s with lead %i, at %s, is next reminded on %s",
    (date, reminderDaysBefore, localTime, expectedDay) => {
      const anniversary = buildAnniversary({ date, reminderDaysBefore });
      expect(getNextReminderDay(anniversary, new Date(localTime))).toBe(
        expectedDay,
      );
    },
  );

  describe("previewReminder on 2027-01-07", () => {
    function getPreview(fields, time = "12:00") {
      return previewReminder(
        buildAnniversary({ repeatsYearly: false, ...fields }),
        new Date(`2027-01-07T${time}`),
      );
    }

    test("returns the day of a lead that fits", () => {
      expect(getPreview({ date: "2027-01-12", reminderDaysBefore: 3 })).toEqual(
        {
          reminderDay: "2027-01-09",
          isLeadTooLong: false,
          fittingLead: null,
        },
      );
    });

    test("offers lead 1 for an anniversary in 2 days with lead 7", () => {
      expect(getPreview({ date: "2027-01-09", reminderDaysBefore: 7 })).toEqual(
        {
          reminderDay: null,
          isLeadTooLong: true,
          fittingLead: 1,
        },
      );
    });

    test("also returns next year's reminder when it is yearly", () => {
      expect(
        getPreview({
          date: "2020-01-09",
          reminderDaysBefore: 7,
          repeatsYearly: true,
        }),
      ).toEqual({
        reminderDay: "2028-01-02",
        isLeadTooLong: true,
        fittingLead: 1,
      });
    });

    test.each([
      ["2027-01-10", "08:59", 3],
      ["2027-01-10", "09:00", 1],
      ["2027-01-07", "08:59", 0],
      ["2027-01-07", "09:00", null],
    ])("for %s at %s offers lead %s", (date, time, fittingLead) => {
      expect(getPreview({ date, reminderDaysBefore: 7 }, time)).toMatchObject({
        isLeadTooLong: true,
        fittingLead,
      });
    });

    test("does not flag the lead of a past anniversary", () => {
      expect(getPreview({ date: "2027-01-06" })).toEqual({
        reminderDay: null,
        isLeadTooLong: false,
        fittingLead: null,
      });
    });
  });
});

test.each([
  [0, "On the day"],
  [1, "1 day before"],
  [7, "7 days before"],
])("getLeadText(%i) is %j", async (lead, expectedText) => {
  expect(getLeadText(lead, await loadTranslator("en"))).toBe(expectedText);
});
