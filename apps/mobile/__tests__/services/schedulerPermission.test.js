import { describePlatform, native } from "./nativeModules";
import { keyValueStorage } from "@/services/keyValueStorage";
import { scheduler } from "@/services/scheduler";

const { getPermissionsAsync, requestPermissionsAsync } =
  native.notificationPermissions;
const { setNotificationChannelAsync } = native.channels;

function setNativePermission(response) {
  getPermissionsAsync.mockResolvedValue(response);
  requestPermissionsAsync.mockResolvedValue(response);
}

beforeEach(() => keyValueStorage.clear());

test.each([
  { status: "granted", canAskAgain: true },
  { status: "undetermined", canAskAgain: true },
  { status: "denied", canAskAgain: false },
])("getPermission returns $status without prompting", async (response) => {
  setNativePermission(response);

  expect(await scheduler.getPermission()).toBe(response.status);
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

test.each(["granted", "denied"])(
  "requestPermission returns %s",
  async (status) => {
    setNativePermission({ status, canAskAgain: true });

    expect(await scheduler.requestPermission("Reminders")).toBe(status);
  },
);

describePlatform("android", () => {
  test("a permission that was never requested is undetermined", async () => {
    setNativePermission({ status: "denied", canAskAgain: true });

    expect(await scheduler.getPermission()).toBe("undetermined");
  });

  test("a permission that was refused once is denied", async () => {
    setNativePermission({ status: "denied", canAskAgain: true });

    await scheduler.requestPermission("Reminders");

    expect(await scheduler.getPermission()).toBe("denied");
  });

  test("requestPermission waits for the channel before prompting", async () => {
    const events = [];
    setNotificationChannelAsync.mockImplementation(async () => {
      await new Promise((resolve) => setTimeout(resolve, 0));
      events.push("channel created");
    });
    requestPermissionsAsync.mockImplementation(async () => {
      events.push("prompt shown");
      return { status: "granted" };
    });

    await scheduler.requestPermission("Reminders");

    expect(events).toEqual(["channel created", "prompt shown"]);
  });

  test("setChannelName keeps the channel id when renaming", async () => {
    await scheduler.setChannelName("Reminders");
    await scheduler.setChannelName("알림");

    expect(setNotificationChannelAsync.mock.calls).toEqual([
      ["reminders", expect.objectContaining({ name: "Reminders" })],
      ["reminders", expect.objectContaining({ name: "알림" })],
    ]);
  });
});

describePlatform("ios", () => {
  test("setChannelName creates no channel", async () => {
    await scheduler.setChannelName("Reminders");

    expect(setNotificationChannelAsync).not.toHaveBeenCalled();
  });
});
