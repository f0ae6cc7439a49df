import { listCategories } from "@/db/categories";
import { getProfile } from "@/db/profile";
import { completeOnboarding } from "@/workflows/onboarding";
import { relaunchApp, runWithEachFault } from "../support/backupFaults";
import { SEOUL } from "../support/backupFiles";
import { createTestServices } from "../support/testServices";

const PROFILE_VALUES = {
  nameA: "Mia",
  nameB: "'; --",
  emojiA: "👩‍❤️‍👨",
  emojiB: "🇰🇷",
  firstDate: "2026-03-14",
};

function submitForm(services) {
  return completeOnboarding(services, { ...PROFILE_VALUES, city: SEOUL });
}

async function readState({ database, settingsStore }) {
  return {
    profileCount: (await database.getAll("SELECT id FROM profile")).length,
    categoryCount: (await listCategories(database)).length,
    isOnboarded: settingsStore.getState().isOnboarded,
  };
}

describe("after onboarding and a relaunch", () => {
  let services;

  beforeAll(async () => {
    const firstLaunchServices = await createTestServices();
    await submitForm(firstLaunchServices);
    services = await relaunchApp(firstLaunchServices);
  });

  test("the profile is stored", async () => {
    expect(await getProfile(services.database)).toMatchObject(PROFILE_VALUES);
  });

  test("32 built-in categories are active", async () => {
    const flags = { enabled: true, favorite: false, blacklisted: false };
    expect(await listCategories(services.database)).toMatchObject(
      Array(32).fill({ ...flags, builtInKey: expect.any(String), name: "" }),
    );
  });

  test("the chosen city has turned the weather filter on", () => {
    expect(services.settingsStore.getState()).toMatchObject({
      city: SEOUL,
      filters: { weatherAware: true },
    });
  });
});

test("a kill at any step stores the profile and the built-ins together, before the flag", async () => {
  const states = new Set();
  await runWithEachFault(
    { createServices: createTestServices, task: submitForm, isKill: true },
    async ({ services }) => {
      states.add(JSON.stringify(await readState(await relaunchApp(services))));
    },
  );
  expect([...states].map((json) => JSON.parse(json))).toEqual([
    { profileCount: 0, categoryCount: 0, isOnboarded: false },
    { profileCount: 1, categoryCount: 32, isOnboarded: false },
  ]);
});

test("a retry after a failure at any step creates no duplicates", async () => {
  await runWithEachFault(
    { createServices: createTestServices, task: submitForm },
    async ({ faultyServices, error }) => {
      expect(error.message).toMatch("Injected fault");
      await submitForm(faultyServices);
      expect(await readState(faultyServices)).toEqual({
        profileCount: 1,
        categoryCount: 32,
        isOnboarded: true,
      });
    },
  );
});
