import { randomUUID } from "expo-crypto";
import { openDatabaseAsync } from "expo-sqlite";
import { Linking } from "react-native";
import { createMemoryScheduler } from "../../../../dev/standIns/memoryScheduler";
import { createBrowserFiles } from "../../../../dev/standIns/browserFiles";
import { native } from "./nativeModules";
import { createDeviceServices } from "@/services";

jest.mock("expo-crypto", () => ({ randomUUID: jest.fn() }));
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

const services = createDeviceServices();

test("openDatabase opens twospin.db", async () => {
  await services.openDatabase();

  expect(openDatabaseAsync).toHaveBeenLastCalledWith("twospin.db", {
    useNewConnection: true,
  });
});

test("openDatabase can be retried after a failure", async () => {
  const connection = {};
  openDatabaseAsync
    .mockRejectedValueOnce(new Error("Database is locked"))
    .mockResolvedValueOnce(connection);

  await expect(services.openDatabase()).rejects.toThrow("Database is locked");
  expect(await services.openDatabase()).toBe(connection);
});

test("createId returns expo-crypto's UUID", () => {
  randomUUID.mockReturnValue("uuid-1");

  expect(services.createId()).toBe("uuid-1");
});

test("keyValueStorage reads back a stored value", async () => {
  await services.keyValueStorage.setItem("language", "ko");

  expect(await services.keyValueStorage.getItem("language")).toBe("ko");
});

test("openSystemSettings opens the app's settings", async () => {
  await services.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test.each([
  ["backup.json", "application/json"],
  ["date.ics", "text/calendar"],
])("sharing passes %s as %s", async (fileName, mimeType) => {
  const uri = `file:///documents/${fileName}`;

  await services.sharing.shareFile(uri, { mimeType, fileName });

  expect(native.sharing.shareAsync).toHaveBeenCalledWith(uri, {
    mimeType,
    dialogTitle: fileName,
  });
});

test.each([
  ["files", createBrowserFiles],
  ["scheduler", createMemoryScheduler],
])(
  "the %s stand-in has every method of the real service",
  (name, createStandIn) => {
    expect(Object.keys(createStandIn())).toEqual(
      expect.arrayContaining(Object.keys(services[name])),
    );
  },
);
