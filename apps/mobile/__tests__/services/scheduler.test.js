import { Platform } from "react-native";
import { describePlatform, native } from "./nativeModules";
import { scheduler } from "@/services/scheduler";

const NOW = new Date("2027-01-07T12:00:00.000Z");
const FUTURE = "2027-11-28T08:00:00.000Z";
const PAST = "2027-01-07T11:59:00.000Z";
const { scheduleNotificationAsync, getAllScheduledNotificationsAsync } =
  native.scheduler;

jest.useFakeTimers({ now: NOW });

function setPermission(status) {
  native.notificationPermissions.getPermissionsAsync.mockResolvedValue({
    status,
    canAskAgain: status !== "denied",
  });
}

/** Returns a request in the form that the platform's native code reads back. */
function serializeRequest(identifier, { title, data }) {
  const content = Platform.select({
    android: { title, dataString: JSON.stringify(data) },
    ios: { title, data },
  });
  return { identifier, content };
}

beforeEach(() => {
  setPermission("granted");
  scheduleNotificationAsync.mockImplementation(
    async (identifier) => identifier,
  );
  getAllScheduledNotificationsAsync.mockImplementation(async () =>
    scheduleNotificationAsync.mock.calls.map(([identifier, content]) =>
      serializeRequest(identifier, content),
    ),
  );
});

describe("schedule", () => {
  test("passes a date trigger on the reminder channel", async () => {
    const id = await scheduler.schedule(new Date(FUTURE), "First kiss");

    expect(scheduleNotificationAsync).toHaveBeenCalledWith(
      id,
      expect.objectContaining({ title: "First kiss", sound: true }),
      { type: "date", timestamp: Date.parse(FUTURE), channelId: "reminders" },
    );
  });

  test.each([
    ["a past date", new Date(PAST)],
    ["the current instant", NOW],
  ])("returns null for %s", async (_, date) => {
    expect(await scheduler.schedule(date, "First kiss")).toBeNull();
    expect(scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test("rejects when the native call fails", async () => {
    scheduleNotificationAsync.mockRejectedValue(new Error("Alarm limit"));

    await expect(
      scheduler.schedule(new Date(FUTURE), "First kiss"),
    ).rejects.toThrow("Alarm limit");
  });
});

describe("scheduleWeekly", () => {
  test.each([
    ["Monday", 1, 2],
    ["Tuesday", 2, 3],
    ["Wednesday", 3, 4],
    ["Thursday", 4, 5],
    ["Friday", 5, 6],
    ["Saturday", 6, 7],
    ["Sunday", 7, 1],
  ])("converts %s from weekday %i to %i", async (_, weekday, nativeWeekday) => {
    const id = await scheduler.scheduleWeekly(weekday, "08:05", "Date night");

    expect(scheduleNotificationAsync).toHaveBeenCalledWith(
      id,
      expect.objectContaining({ title: "Date night" }),
      {
        type: "weekly",
        weekday: nativeWeekday,
        hour: 8,
        minute: 5,
        channelId: "reminders",
      },
    );
  });
});

describe.each(["denied", "undetermined"])("with permission %s", (status) => {
  beforeEach(() => setPermission(status));

  test("schedule returns null", async () => {
    expect(await scheduler.schedule(new Date(FUTURE), "First kiss")).toBeNull();
    expect(scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test("scheduleWeekly returns null", async () => {
    expect(await scheduler.scheduleWeekly(5, "18:00", "Date night")).toBeNull();
    expect(scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});

test("cancel passes the id", async () => {
  await scheduler.cancel("id-1");

  expect(
    native.scheduler.cancelScheduledNotificationAsync,
  ).toHaveBeenCalledWith("id-1");
});

describe("listPending", () => {
  test.each(["First kiss", '{"at":1}', "100% %{count} <b>👩‍❤️‍👨"])(
    "reads back a dated notification titled %j",
    async (title) => {
      const id = await scheduler.schedule(new Date(FUTURE), title);

      expect(await scheduler.listPending()).toEqual([
        { id, title, at: FUTURE },
      ]);
    },
  );

  test("reads back a weekly notification with the app's weekday", async () => {
    const id = await scheduler.scheduleWeekly(7, "08:05", "Date night");

    expect(await scheduler.listPending()).toEqual([
      { id, title: "Date night", weekday: 7, time: "08:05" },
    ]);
  });
});

describePlatform("android", () => {
  test("restorePending repeats each call with the same id", async () => {
    await scheduler.schedule(new Date(FUTURE), "First kiss");
    await scheduler.scheduleWeekly(5, "18:00", "Date night");
    const originalCalls = [...scheduleNotificationAsync.mock.calls];

    await scheduler.restorePending();

    expect(scheduleNotificationAsync.mock.calls.slice(2)).toEqual(
      originalCalls,
    );
  });

  test("restorePending skips an overdue alarm, which may still fire", async () => {
    getAllScheduledNotificationsAsync.mockResolvedValue([
      serializeRequest("id-1", { title: "First kiss", data: { at: PAST } }),
    ]);

    await scheduler.restorePending();

    expect(scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});

describePlatform("ios", () => {
  test("restorePending schedules nothing", async () => {
    await scheduler.schedule(new Date(FUTURE), "First kiss");

    await scheduler.restorePending();

    expect(scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });
});
