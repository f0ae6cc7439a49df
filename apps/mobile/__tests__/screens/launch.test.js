import {
  enterText,
  finishSpin,
  launchApp,
  pressControl,
  queryHeading,
  relaunchApp,
} from "./app";
import { screen } from "@testing-library/react-native";
import { openDatabaseAsync } from "expo-sqlite";
import { scheduler } from "@/services/scheduler";
import { native } from "../services/nativeModules";
import { openSqliteConnection } from "../support/sqliteConnection";
import { setLaunchNotification } from "./device";
import { storeHistory, storeProfile } from "./storedData";

const { requestPermissionsAsync } = native.notificationPermissions;

async function completeOnboarding() {
  await pressControl("Get started");
  await enterText("Your name", "Mia");
  await enterText("Your partner's name", "Jun");
  await pressControl("Continue");
  await pressControl("Continue");
  await pressControl(/^First date/);
  await pressControl(/ 1, \d{4}$/, "radio");
  await pressControl("Continue");
  await pressControl("Skip and start spinning");
}

describe("a fresh install", () => {
  beforeEach(async () => {
    await launchApp();
    await completeOnboarding();
  });

  test("reaches a spin result after the onboarding", async () => {
    await pressControl("Spin");
    await finishSpin();

    expect(screen.getByTestId("result-name")).toHaveTextContent(/\w/);
    expect(screen.getByRole("button", { name: "Let's go" })).toBeEnabled();
  });

  test("skips the onboarding at the next launch", async () => {
    await relaunchApp();

    expect(queryHeading("What shall we do?")).toBeOnTheScreen();
  });

  test("requests no notification permission", () => {
    expect(requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

test("a launch with stored reminders requests no notification permission", async () => {
  const { settingsStore } = await storeHistory();
  await settingsStore.update({ weeklyReminderOn: true });

  await launchApp();

  expect(native.notificationPermissions.getPermissionsAsync).toHaveBeenCalled();
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

test("a launch syncs the reminders once", async () => {
  await storeHistory();
  const listPending = jest.spyOn(scheduler, "listPending");

  await launchApp();

  expect(listPending).toHaveBeenCalledTimes(1);
});

describe("a database that fails to open", () => {
  beforeEach(async () => {
    openDatabaseAsync.mockRejectedValue(new Error("SQLITE_CANTOPEN"));
    await launchApp();
  });

  test("shows the retry screen", () => {
    expect(queryHeading("Can't open your data")).toBeOnTheScreen();
  });

  test("keeps the retry screen after a failed retry", async () => {
    await pressControl("Try again");

    expect(queryHeading("Can't open your data")).toBeOnTheScreen();
  });

  test("starts the app after a successful retry", async () => {
    openDatabaseAsync.mockResolvedValue(await openSqliteConnection());
    await storeProfile();

    await pressControl("Try again");

    expect(queryHeading("What shall we do?")).toBeOnTheScreen();
  });
});

test.each([
  ["dated", "couple", { at: "2027-11-28T08:00:00.000Z" }],
  ["weekly", "roulette", { weekday: 5, time: "18:00" }],
])(
  "a cold-start tap on a %s reminder opens the %s tab",
  async (_kind, tabName, data) => {
    await storeProfile();
    setLaunchNotification(data);

    await launchApp();

    expect(screen.getByTestId(`tab-${tabName}`)).toBeSelected();
    expect(
      native.notificationEmitter.clearLastNotificationResponse,
    ).toHaveBeenCalled();
  },
);
