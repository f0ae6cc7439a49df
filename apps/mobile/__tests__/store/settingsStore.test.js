import { loadSettingsStore } from "@/store/settingsStore";
import { DEFAULT_SETTINGS } from "@/utils/settings";
import { createMemoryStorage } from "../support/memoryStorage";

const STORAGE_KEY = "twospin.settings";

let storage;
let store;

beforeEach(async () => {
  storage = createMemoryStorage();
  store = await loadSettingsStore(storage);
});

afterEach(() => jest.restoreAllMocks());

async function reloadSettings() {
  return (await loadSettingsStore(storage)).getState();
}

test("a fresh install follows the device language, with every option off", () => {
  expect(store.getState()).toMatchObject({
    language: null,
    city: null,
    isOnboarded: false,
    isLockEnabled: false,
    weeklyReminderOn: false,
    milestoneRemindersOn: false,
  });
});

test("the filters and the previous result survive a restart", async () => {
  const changes = {
    filters: { budgetMax: "free", weatherAware: true, timeOfDay: "night" },
    previousCategoryId: "builtin-cafe",
  };
  await store.update(changes);
  expect(await reloadSettings()).toEqual({ ...DEFAULT_SETTINGS, ...changes });
});

test("overlapping updates are all stored, in call order", async () => {
  await Promise.all([
    store.update({ language: "de" }),
    store.update({ weeklyWeekday: 2 }),
    store.update({ language: "ko" }),
  ]);
  expect(await reloadSettings()).toMatchObject({
    language: "ko",
    weeklyWeekday: 2,
  });
});

test("a subscriber receives an update once", async () => {
  const languages = [];
  store.subscribe((settings) => languages.push(settings.language));
  await store.update({ language: "ko" });
  expect(languages).toEqual(["ko"]);
});

describe("after a failed write", () => {
  beforeEach(async () => {
    jest
      .spyOn(storage, "setItem")
      .mockRejectedValueOnce(new Error("Disk full"));
    await expect(store.update({ language: "ko" })).rejects.toThrow("Disk full");
  });

  test("the state is unchanged", () => {
    expect(store.getState()).toEqual(DEFAULT_SETTINGS);
  });

  test("the next update is stored without the failed change", async () => {
    await store.update({ weeklyWeekday: 2 });
    expect(await reloadSettings()).toMatchObject({
      language: null,
      weeklyWeekday: 2,
    });
  });
});

test("keys that an earlier version did not store get their defaults", async () => {
  await storage.setItem(STORAGE_KEY, '{"language":"ko"}');
  expect(await reloadSettings()).toEqual({
    ...DEFAULT_SETTINGS,
    language: "ko",
  });
});

test.each(["", '{"language":"k', "null"])(
  "the damaged value %j loads as the defaults",
  async (json) => {
    jest.spyOn(console, "warn").mockImplementation(() => {});
    await storage.setItem(STORAGE_KEY, json);
    expect(await reloadSettings()).toEqual(DEFAULT_SETTINGS);
  },
);

test("a read error rejects, because the defaults would disable the lock", async () => {
  jest.spyOn(storage, "getItem").mockRejectedValue(new Error("I/O error"));
  await expect(reloadSettings()).rejects.toThrow("I/O error");
});
