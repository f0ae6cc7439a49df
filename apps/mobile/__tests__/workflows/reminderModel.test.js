import * as fc from "fast-check";
import { listAnniversaries } from "@/db/anniversaries";
import { getProfile, upsertProfile } from "@/db/profile";
import { syncReminders } from "@/workflows/reminders";
import { buildProfile } from "../support/factories";
import { createDayArbitrary } from "../support/referenceCalendar";
import { listExpectedReminders } from "../support/reminderOracle";
import {
  createReminderServices,
  removeAnniversary,
  saveAnniversaries,
} from "../support/reminderServices";
import { TIME_ZONES } from "../support/timeZones";
import { loadTranslator } from "../support/translators";

const START_MS = Date.parse("2027-01-07T00:00:00Z");
const MINUTE_MS = 60_000;
const FIVE_YEARS_MINUTES = 1826 * 24 * 60;
const INJECTED_FAULT = new Error("Injected fault");

jest.useFakeTimers();

/** Returns services whose call number `faultIndex` rejects. */
function injectFault({ database, scheduler, settingsStore }, faultIndex) {
  let callIndex = -1;
  function wrapMethods(target, names) {
    const wrapper = { ...target };
    for (const name of names) {
      wrapper[name] = async (...args) => {
        callIndex += 1;
        if (callIndex === faultIndex) throw INJECTED_FAULT;
        return target[name](...args);
      };
    }
    return wrapper;
  }
  return {
    database: wrapMethods(database, ["runTransaction"]),
    settingsStore: wrapMethods(settingsStore, ["update"]),
    scheduler: wrapMethods(scheduler, [
      "listPending",
      "cancel",
      "schedule",
      "scheduleWeekly",
    ]),
  };
}

// Few ids, so that a save is often an edit. Few titles, so that texts collide.
const idArbitrary = fc.constantFrom("a", "b", "c", "d", "e");
const anniversaryArbitrary = fc.record({
  id: idArbitrary,
  title: fc.constantFrom("First kiss", "%{count} $& 💍"),
  date: fc.oneof(
    createDayArbitrary("2022-01-01", "2032-12-31"),
    fc.constantFrom("2024-02-29", "2020-03-03", "2020-01-02"),
  ),
  repeatsYearly: fc.boolean(),
  reminderDaysBefore: fc.constantFrom(0, 1, 3, 7),
});
const settingsArbitrary = fc.oneof(
  fc.record({ isLockEnabled: fc.boolean() }),
  fc.record({ milestoneRemindersOn: fc.boolean() }),
  fc.record({ language: fc.constantFrom("en", "ko", "ru") }),
  fc.record({
    weeklyReminderOn: fc.boolean(),
    weeklyWeekday: fc.integer({ min: 1, max: 7 }),
    weeklyTime: fc.constantFrom("00:00", "18:30"),
  }),
);

// Each command changes the app and the oracle's model in the same way.
const COMMANDS = {
  saveAnniversary: {
    weight: 4,
    input: anniversaryArbitrary,
    async run(anniversary, { services, model }) {
      await saveAnniversaries(services, [anniversary]);
      model.anniversaries.set(anniversary.id, anniversary);
    },
  },
  deleteAnniversary: {
    input: idArbitrary,
    async run(id, { services, model }) {
      await removeAnniversary(services, id);
      model.anniversaries.delete(id);
    },
  },
  changeSettings: {
    weight: 4,
    input: settingsArbitrary,
    async run(changes, { services, model }) {
      await services.settingsStore.update(changes);
      Object.assign(model.settings, changes);
    },
  },
  changeFirstDate: {
    input: createDayArbitrary("2022-01-01", "2027-01-01"),
    async run(firstDate, { services: { database }, model }) {
      const profile = await getProfile(database);
      await database.runTransaction((transaction) =>
        upsertProfile(transaction, { ...profile, firstDate }),
      );
      model.firstDate = firstDate;
    },
  },
  changePermission: {
    input: fc.oneof(
      fc.constant("granted"),
      fc.constantFrom("denied", "undetermined"),
    ),
    run(permission, { services, model }) {
      services.scheduler.setPermission(permission);
      model.permission = permission;
    },
  },
  setClock: {
    input: fc.nat(FIVE_YEARS_MINUTES),
    run: (minutes) => jest.setSystemTime(START_MS + minutes * MINUTE_MS),
  },
  setClockNearReminder: {
    input: fc.constantFrom(-1, 0, 30, 61),
    run(offsetMinutes, { services }) {
      const reminder = services.scheduler
        .getPending()
        .find(({ at }) => at < "2032");
      if (!reminder) return;
      jest.setSystemTime(Date.parse(reminder.at) + offsetMinutes * MINUTE_MS);
    },
  },
};

const commandArbitrary = fc.oneof(
  ...Object.entries(COMMANDS).map(([name, { input, weight = 1 }]) => ({
    weight,
    arbitrary: fc.record({ name: fc.constant(name), input }),
  })),
);
const stepArbitrary = fc.record({
  commands: fc.array(commandArbitrary, { minLength: 1, maxLength: 3 }),
  faultIndex: fc.option(fc.nat(5), { freq: 2 }),
});
const runArbitrary = fc.record({
  timeZone: fc.constantFrom(...TIME_ZONES),
  steps: fc.array(stepArbitrary, { maxLength: 40, size: "max" }),
});

/** Returns the pending list, each id replaced by the owner that stores it. */
async function listOwnedReminders({ database, scheduler, settingsStore }) {
  const anniversaries = await listAnniversaries(database);
  const owners = new Map([
    ...anniversaries.map(({ id, notificationId }) => [notificationId, id]),
    [settingsStore.getState().weeklyNotificationId, "weekly"],
  ]);
  return scheduler
    .getPending()
    .map(({ id, ...fields }) => ({ ...fields, owner: owners.get(id) ?? null }));
}

function serializeReminders(reminders) {
  return reminders
    .map((reminder) => JSON.stringify(reminder, Object.keys(reminder).sort()))
    .sort();
}

/** Runs random steps and awaits checkSync(state, t) after each successful sync. */
function assertAfterEachSync(checkSync, numRuns) {
  const property = fc.asyncProperty(
    runArbitrary,
    async ({ timeZone, steps }) => {
      setTimeZone(timeZone);
      jest.setSystemTime(START_MS);
      const services = await createReminderServices();
      const model = {
        anniversaries: new Map(),
        firstDate: buildProfile().firstDate,
        permission: "granted",
        settings: { language: "en" },
      };

      for (const { commands, faultIndex } of steps) {
        for (const { name, input } of commands) {
          await COMMANDS[name].run(input, { services, model });
        }
        const t = await loadTranslator(model.settings.language);
        try {
          await syncReminders(injectFault(services, faultIndex), t);
        } catch (error) {
          if (error === INJECTED_FAULT) continue;
          throw error;
        }
        await checkSync({ services, model }, t);
      }
    },
  );
  return fc.assert(property, { numRuns });
}

test("after each sync, the pending list equals the oracle's", async () => {
  await assertAfterEachSync(async ({ services, model }, t) => {
    expect(serializeReminders(await listOwnedReminders(services))).toEqual(
      serializeReminders(listExpectedReminders(model, t)),
    );
  }, 30);
});

test("after each sync, a second sync makes no scheduler change", async () => {
  await assertAfterEachSync(async ({ services }, t) => {
    const { changeCount } = services.scheduler;
    await syncReminders(services, t);
    expect(services.scheduler.changeCount).toBe(changeCount);
  }, 15);
});
