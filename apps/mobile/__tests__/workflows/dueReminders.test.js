// Android delivers an inexact alarm late and lists it as pending until then.
import { syncReminders } from "@/workflows/reminders";
import {
  createReminderServices,
  removeAnniversary,
  saveAnniversaries,
} from "../support/reminderServices";
import { loadTranslator } from "../support/translators";

jest.useFakeTimers();

let services;
let dueReminder;
let cancel;

async function syncAt(instant, language = "en") {
  jest.setSystemTime(new Date(instant));
  await syncReminders(services, await loadTranslator(language));
}

beforeEach(async () => {
  services = await createReminderServices();
  await saveAnniversaries(services, [
    { id: "a1", date: "2020-01-07", reminderDaysBefore: 0 },
  ]);
  await syncAt("2027-01-07T08:00:00Z");

  const { scheduler } = services;
  [dueReminder] = scheduler.getPending();
  scheduler.listPending = async () => [dueReminder, ...scheduler.getPending()];
  cancel = jest.spyOn(scheduler, "cancel");
});

test.each(["09:00", "09:01", "09:59"])(
  "a sync at %s does not cancel the undelivered 09:00 reminder",
  async (time) => {
    await syncAt(`2027-01-07T${time}:00Z`);
    expect(cancel).not.toHaveBeenCalled();
  },
);

test("next year's reminder is armed while this year's is undelivered", async () => {
  await syncAt("2027-01-07T09:01:00Z");
  expect(services.scheduler.getPending()).toMatchObject([
    { at: "2028-01-07T09:00:00.000Z" },
  ]);
});

test("a reminder that is a day late is canceled", async () => {
  await syncAt("2027-01-08T09:00:00Z");
  expect(cancel).toHaveBeenCalledWith(dueReminder.id);
});

test("deleting the anniversary cancels its undelivered reminder", async () => {
  await removeAnniversary(services, "a1");
  await syncAt("2027-01-07T09:01:00Z");
  expect(cancel).toHaveBeenCalledWith(dueReminder.id);
});

test("enabling the app lock cancels an undelivered personal reminder", async () => {
  await services.settingsStore.update({ isLockEnabled: true });
  await syncAt("2027-01-07T09:01:00Z");
  expect(cancel).toHaveBeenCalledWith(dueReminder.id);
});
