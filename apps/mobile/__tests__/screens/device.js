/** Resets the native modules to a fresh install before each test. */
import { randomUUID as createUuid } from "node:crypto";
import { native } from "../services/nativeModules";
import { openSqliteConnection } from "../support/sqliteConnection";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";
import { openDatabaseAsync } from "expo-sqlite";
import { Platform } from "react-native";

jest.mock("expo-crypto", () => ({ randomUUID: jest.fn() }));
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));
jest.mock("expo-splash-screen", () => ({
  hide: jest.fn(),
  preventAutoHideAsync: jest.fn(),
}));

const IMAGE_SIZE = { width: 400, height: 300 };

/** Returns the uri of a new image file in `directoryName` of the cache. */
export function createCachedImage(directoryName) {
  const file = new File(Paths.cache, directoryName, `${createUuid()}.jpg`);
  file.create({ intermediates: true });
  return file.uri;
}

function createManipulatorContext() {
  const image = {
    ...IMAGE_SIZE,
    saveAsync: async () => ({
      ...IMAGE_SIZE,
      uri: createCachedImage("ImageManipulator"),
    }),
    release: jest.fn(),
  };
  return { renderAsync: async () => image, release: jest.fn() };
}

/** Makes the next launch the result of a tap on a notification with `data`. */
export function setLaunchNotification(data) {
  const content = Platform.select({
    android: { dataString: JSON.stringify(data) },
    ios: { data },
  });
  native.notificationEmitter.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { identifier: "id-1", content } },
  });
}

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  for (const root of [Paths.document, Paths.cache]) {
    for (const entry of root.list()) entry.delete();
  }
  openDatabaseAsync.mockResolvedValue(await openSqliteConnection());
  randomUUID.mockImplementation(createUuid);
  native.imageManipulator.manipulate.mockImplementation(
    createManipulatorContext,
  );
  native.scheduler.getAllScheduledNotificationsAsync.mockResolvedValue([]);
  native.notificationPermissions.getPermissionsAsync.mockResolvedValue({
    status: "undetermined",
    canAskAgain: true,
  });
});
