import { listAnniversaries } from "@/db/anniversaries";
import { eraseAllData } from "@/workflows/erase";
import { syncReminders } from "@/workflows/reminders";
import { METACHARACTER_TEXTS } from "../support/metacharacterTexts";
import { addDays } from "../support/referenceCalendar";
import {
  createReminderServices,
  removeAnniversary,
  saveAnniversaries,
} from "../support/reminderServices";
import { loadTranslator } from "../support/translators";

const ALL_REMINDERS_ON = { weeklyReminderOn: true, milestoneRemindersOn: true };

jest.useFakeTimers();

let services;

beforeEach(async () => {
  jest.setSystemTime(new Date("2027-01-07T12:00:00Z"));
  services = await createReminderServices();
});

/** Returns the pending notifications after the sync. */
async function runSync(language = "en") {
  await syncReminders(services, await loadTranslator(language));
  return services.scheduler.getPending();
}

function listReminderDays(pending) {
  return pending.flatMap(({ at }) => at?.slice(0, 10) ?? []).sort();
}

test.each([
  ["UTC", "2027-01-12", "2027-01-09T09:00:00Z"],
  ["Asia/Seoul", "2000-12-01", "2027-11-28T09:00:00+09:00"],
  ["America/Sao_Paulo", "2000-12-01", "2027-11-28T09:00:00-03:00"],
  ["Europe/Berlin", "2020-03-31", "2027-03-28T09:00:00+02:00"],
  ["Europe/Berlin", "2020-11-03", "2027-10-31T09:00:00+01:00"],
])(
  "in %s, yearly %s with lead 3 has one reminder, at %s",
  async (timeZone, date, instant) => {
    setTimeZone(timeZone);
    await saveAnniversaries(services, [{ date, reminderDaysBefore: 3 }]);
    expect(await runSync()).toMatchObject([
      { at: new Date(instant).toISOString() },
    ]);
  },
);

test("a time zone change moves a reminder to the new 09:00", async () => {
  await saveAnniversaries(services, [{ date: "2027-01-12" }]);
  await runSync();
  setTimeZone("Asia/Seoul");
  expect(await runSync()).toMatchObject([{ at: "2027-01-09T00:00:00.000Z" }]);
});

test("a reminder is at 09:00 on a day that starts at 01:00", async () => {
  setTimeZone("America/Sao_Paulo");
  jest.setSystemTime(new Date("2018-11-01T12:00:00Z"));
  await saveAnniversaries(services, [
    { date: "2018-11-05", reminderDaysBefore: 1 },
  ]);
  expect(await runSync()).toMatchObject([{ at: "2018-11-04T11:00:00.000Z" }]);
});

test.each([
  [false, []],
  [true, ["2028-01-02"]],
])(
  "in 2 days with lead 7 and repeatsYearly %s arms %j",
  async (repeatsYearly, expectedDays) => {
    await saveAnniversaries(services, [
      { date: "2027-01-09", reminderDaysBefore: 7, repeatsYearly },
    ]);
    expect(listReminderDays(await runSync())).toEqual(expectedDays);
    expect(services.scheduler.changeCount).toBe(expectedDays.length);
  },
);

test.each([
  ["Trip", 0, "Today: Trip"],
  ["Trip", 1, "Tomorrow: Trip"],
  ...METACHARACTER_TEXTS.map((text) => [text, 7, `In 7 days: ${text}`]),
])(
  "%j with lead %i reads %j",
  async (title, reminderDaysBefore, expectedTitle) => {
    await saveAnniversaries(services, [{ title, reminderDaysBefore }]);
    expect(await runSync()).toMatchObject([{ title: expectedTitle }]);
  },
);

test("milestones are armed only after their switch is turned on", async () => {
  expect(await runSync()).toEqual([]);
  await services.settingsStore.update({ milestoneRemindersOn: true });
  // The first date is 2024-03-14.
  expect((await runSync()).slice(0, 2)).toMatchObject([
    { at: "2027-03-14T09:00:00.000Z", title: "Today: 3 years together" },
    { at: "2027-03-18T09:00:00.000Z", title: "Today: 1100 days together" },
  ]);
});

test("deleting an anniversary cancels its reminder", async () => {
  await saveAnniversaries(services, [{ id: "a1" }]);
  expect(await runSync()).toHaveLength(1);
  await removeAnniversary(services, "a1");
  expect(await runSync()).toEqual([]);
});

test("overlapping syncs schedule a reminder once", async () => {
  await saveAnniversaries(services, [{}]);
  await Promise.all([runSync(), runSync(), runSync()]);
  expect(services.scheduler.changeCount).toBe(1);
});

test("a duplicate of a pending reminder is canceled", async () => {
  await saveAnniversaries(services, [{}]);
  const [{ at, title }] = await runSync();
  await services.scheduler.schedule(new Date(at), title);
  expect(await runSync()).toMatchObject([{ at, title }]);
});

describe("with every kind of reminder armed", () => {
  let initialPending;

  beforeEach(async () => {
    await saveAnniversaries(services, [{ title: "First kiss" }]);
    await services.settingsStore.update(ALL_REMINDERS_ON);
    initialPending = await runSync();
  });

  test("a second sync writes no storage", async () => {
    const runAsync = jest.spyOn(services.connection, "runAsync");
    const setItem = jest.spyOn(services.keyValueStorage, "setItem");
    await runSync();
    expect(runAsync).not.toHaveBeenCalled();
    expect(setItem).not.toHaveBeenCalled();
  });

  test("the app lock removes all personal text and no reminder", async () => {
    await services.settingsStore.update({ isLockEnabled: true });
    const pending = await runSync();
    expect(pending).toHaveLength(initialPending.length);
    expect(pending.map(({ title }) => title).join()).not.toMatch(
      /kiss|Mia|Jun|together|\d/,
    );
  });

  test.each([
    [{ weeklyTime: "07:15" }, { time: "07:15" }],
    [{ weeklyWeekday: 7 }, { weekday: 7 }],
  ])(
    "the change %j replaces the weekly reminder",
    async (changes, expected) => {
      await services.settingsStore.update(changes);
      const pending = await runSync();
      expect(pending.filter(({ at }) => !at)).toMatchObject([expected]);
    },
  );

  test("a language change translates every title", async () => {
    expect(await runSync("ko")).toMatchObject(
      initialPending.map(() => ({ title: expect.stringMatching(/[가-힣]/) })),
    );
  });

  test("denied permission keeps the anniversary and clears the stored ids", async () => {
    services.scheduler.setPermission("denied");
    await runSync();
    expect(await listAnniversaries(services.database)).toMatchObject([
      { title: "First kiss", notificationId: null },
    ]);
    expect(services.settingsStore.getState().weeklyNotificationId).toBeNull();
  });

  test("a sync never requests permission", async () => {
    services.scheduler.setPermission("undetermined");
    await runSync();
    expect(await services.scheduler.getPermission()).toBe("undetermined");
  });

  test("erasing all data cancels every reminder", async () => {
    await eraseAllData(services);
    expect(await runSync()).toEqual([]);
  });
});

describe("with 100 anniversaries", () => {
  const days = Array.from({ length: 100 }, (_, index) =>
    addDays("2027-01-08", index),
  );

  beforeEach(async () => {
    await saveAnniversaries(
      services,
      days.map((date) => ({ date, reminderDaysBefore: 0 })).reverse(),
    );
    await runSync();
  });

  test("the soonest 60 are armed", () => {
    expect(listReminderDays(services.scheduler.getPending())).toEqual(
      days.slice(0, 60),
    );
  });

  test("later ones are armed as the first are delivered", async () => {
    jest.setSystemTime(new Date("2027-01-17T12:00:00Z"));
    expect(listReminderDays(await runSync())).toEqual(days.slice(10, 70));
  });

  test("the weekly reminder is armed too", async () => {
    await services.settingsStore.update({
      ...ALL_REMINDERS_ON,
      weeklyWeekday: 1,
      weeklyTime: "19:30",
    });
    const pending = await runSync();
    expect(pending).toHaveLength(61);
    expect(pending.filter(({ at }) => !at)).toMatchObject([
      { weekday: 1, time: "19:30" },
    ]);
  });

  test("replacing all of them stays within the iOS limit", async () => {
    expect(listReminderDays(await runSync("ko"))).toEqual(days.slice(0, 60));
  });
});
