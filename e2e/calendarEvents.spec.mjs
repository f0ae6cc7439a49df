import { readFile } from "node:fs/promises";
import ICAL from "ical.js";
import { downloadFile, getControl, openTab } from "./support/actions.mjs";
import { launchWithData } from "./support/backups.mjs";
import { expect, test } from "./support/fixtures.mjs";
import {
  buildAnniversary,
  buildRecord,
  openFirstRecord,
} from "./support/records.mjs";

// West of UTC, a day that is treated as an instant moves to the day before.
test.use({ timezoneId: "America/Sao_Paulo" });

async function shareAndParseEvent(page) {
  const shareButton = getControl(page, "button", "Share as calendar event");
  const text = await readFile(await downloadFile(page, shareButton), "utf8");
  const calendar = ICAL.Component.fromString(text);
  return new ICAL.Event(calendar.getFirstSubcomponent("vevent"));
}

test("a planned date is shared as an all-day event", async ({ page }) => {
  const record = buildRecord({
    date: "2027-04-01",
    status: "planned",
    placeName: "Luna, upstairs; 東京",
    note: "Bring 100% of the <b>pens</b>\nand $& %{count} \\ paper",
    ideaKey: "cafe.idea1",
  });
  await launchWithData(page, { records: [record] });
  await openFirstRecord(page);

  const event = await shareAndParseEvent(page);

  expect(event.summary).toBe("☕ Café");
  expect(event.location).toBe(record.placeName);
  expect(event.description).toBe(
    `Sketch each other on napkins before your drinks get cold\n\n${record.note}`,
  );
  expect(event.startDate.toString()).toBe("2027-04-01");
  expect(event.endDate.toString()).toBe("2027-04-02");
});

test("a shared 29 February anniversary recurs every year", async ({ page }) => {
  const anniversary = buildAnniversary({
    title: "Leap day, finally; 👩‍❤️‍👨",
    date: "2024-02-29",
  });
  await launchWithData(page, { anniversaries: [anniversary] });
  await openTab(page, "couple");
  await page.getByTestId("anniversary-row").click();

  const event = await shareAndParseEvent(page);

  expect(event.uid).toContain(anniversary.id);
  expect(event.summary).toBe(anniversary.title);
  const occurrences = event.iterator();
  expect(Array.from({ length: 5 }, () => String(occurrences.next()))).toEqual([
    "2024-02-29",
    "2025-02-28",
    "2026-02-28",
    "2027-02-28",
    "2028-02-29",
  ]);
});
