import { DeviceEventEmitter, Platform } from "react-native";
import { native } from "./nativeModules";
import { scheduler } from "@/services/scheduler";

const DATA_BY_KIND = {
  dated: { at: "2027-11-28T08:00:00.000Z" },
  weekly: { weekday: 5, time: "18:00" },
};
const unsubscribeCallbacks = [];
let lastResponse;

function buildNotification(kind) {
  const data = DATA_BY_KIND[kind];
  const content = Platform.select({
    android: { dataString: JSON.stringify(data) },
    ios: { data },
  });
  return { request: { identifier: "id-1", content } };
}

function emitTap(kind) {
  lastResponse = { notification: buildNotification(kind) };
  DeviceEventEmitter.emit("onDidReceiveNotificationResponse", lastResponse);
}

function addListener() {
  const listener = jest.fn();
  const unsubscribe = scheduler.subscribeToTaps(listener);
  unsubscribeCallbacks.push(unsubscribe);
  return { listener, unsubscribe };
}

beforeEach(() => {
  lastResponse = null;
  const emitter = native.notificationEmitter;
  emitter.getLastNotificationResponse.mockImplementation(() => lastResponse);
  emitter.clearLastNotificationResponse.mockImplementation(() => {
    lastResponse = null;
  });
});

afterEach(() => {
  for (const unsubscribe of unsubscribeCallbacks.splice(0)) unsubscribe();
});

test.each(["dated", "weekly"])("reports a tap on a %s notification", (kind) => {
  const { listener } = addListener();

  emitTap(kind);

  expect(listener.mock.calls).toEqual([[kind]]);
});

test.each(["dated", "weekly"])("reports a %s cold-start tap", (kind) => {
  emitTap(kind);

  expect(addListener().listener.mock.calls).toEqual([[kind]]);
});

test("does not repeat a cold-start tap to the next subscriber", () => {
  emitTap("dated");
  addListener().unsubscribe();

  expect(addListener().listener).not.toHaveBeenCalled();
});

test("does not repeat a handled tap to the next subscriber", () => {
  addListener();
  emitTap("dated");

  expect(addListener().listener).not.toHaveBeenCalled();
});

test("reports nothing after unsubscribing", () => {
  const { listener, unsubscribe } = addListener();

  unsubscribe();
  emitTap("dated");

  expect(listener).not.toHaveBeenCalled();
});

test("shows a notification that arrives in the foreground", async () => {
  addListener();

  DeviceEventEmitter.emit("onHandleNotification", {
    id: "id-1",
    notification: buildNotification("dated"),
  });
  await new Promise((resolve) => setTimeout(resolve, 0));

  expect(
    native.notificationHandler.handleNotificationAsync,
  ).toHaveBeenCalledWith("id-1", {
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});
