import { syncReminders } from "@/workflows/reminders";
import {
  createReminderServices,
  saveAnniversaries,
} from "../support/reminderServices";
import { loadTranslator } from "../support/translators";

jest.useFakeTimers();

let services;

/** Returns the instants of the pending notifications after the sync. */
async function syncInTimeZone(timeZone, localTime) {
  setTimeZone(timeZone);
  jest.setSystemTime(new Date(localTime));
  await syncReminders(services, await loadTranslator("en"));
  return services.scheduler.getPending().map(({ at }) => at);
}

beforeEach(async () => {
  services = await createReminderServices();
  await saveAnniversaries(services, [{ id: "a1", date: "2020-01-10" }]);
  await syncInTimeZone("Europe/Berlin", "2027-01-06T12:00");
});

test("an undelivered reminder is kept when 09:00 has passed in the new time zone", async () => {
  expect(await syncInTimeZone("Asia/Seoul", "2027-01-07T11:00")).toEqual([
    "2027-01-07T08:00:00.000Z",
    "2028-01-07T00:00:00.000Z",
  ]);
});

test("an edit by one day is not treated as a time zone change", async () => {
  await saveAnniversaries(services, [{ id: "a1", date: "2020-01-09" }]);
  expect(await syncInTimeZone("Europe/Berlin", "2027-01-06T12:00")).toEqual([
    "2028-01-06T08:00:00.000Z",
  ]);
});
