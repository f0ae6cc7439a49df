import {
  advanceClock,
  enterText,
  launchApp,
  openScreen,
  pressControl,
  relaunchApp,
} from "./app";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { openDatabaseAsync } from "expo-sqlite";
import { listDrafts } from "@/db/drafts";
import { describePlatform, native } from "../services/nativeModules";
import { createCachedImage } from "./device";
import { storeHistory, storeProfile } from "./storedData";

/** SQLite answers at once in Jest, but from another thread on a phone. */
async function delayNextTransaction() {
  const connection = await openDatabaseAsync();
  const { execAsync } = connection;
  jest.spyOn(connection, "execAsync").mockImplementationOnce(async (sql) => {
    await new Promise((resolve) => setTimeout(resolve, 50));
    return execAsync(sql);
  });
}

test("text that arrives right after Save leaves no draft", async () => {
  const { database } = await storeHistory();
  await launchApp();
  await openScreen("history", /Blue Door/, "Edit");
  await enterText("Note", "teh");
  await delayNextTransaction();

  await act(async () => fireEvent.press(screen.getByTestId("record-save")));
  fireEvent.changeText(screen.getByLabelText("Note"), "the");
  await advanceClock();

  expect(await listDrafts(database)).toEqual([]);
});

test("a pick leaves no copy in the picker's cache directory", async () => {
  await storeProfile();
  await launchApp();
  await openScreen("history", "+ Add");
  const uris = [
    createCachedImage("ImagePicker"),
    createCachedImage("ImagePicker"),
  ];
  native.imagePicker.launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: uris[0] }],
  });

  await pressControl("Gallery");

  expect(uris.filter((uri) => new File(uri).exists)).toEqual([]);
});

test("a prefilled category survives a kill during a pick", async () => {
  await storeHistory();
  await launchApp();
  await openScreen("stats", "Still to try", /^Picnic/);
  native.imagePicker.launchImageLibraryAsync.mockReturnValue(
    new Promise(() => {}),
  );
  await pressControl("Gallery");

  await relaunchApp();

  expect(screen.getByLabelText(/^Category: .*Picnic/)).toBeOnTheScreen();
});

describe("a record editor that was killed during a pick", () => {
  beforeEach(async () => {
    await storeProfile();
    await launchApp();
    await openScreen("history", "+ Add");
    await enterText("Note", "Sunset at the pier");
    // The promise never settles, because the process ends with the picker open.
    native.imagePicker.launchImageLibraryAsync.mockReturnValue(
      new Promise(() => {}),
    );
    await pressControl("Gallery");
  });

  test("reopens with its text", async () => {
    await relaunchApp();

    expect(screen.getByLabelText("Note")).toHaveDisplayValue(
      "Sunset at the pier",
    );
  });

  test("says that the photo was not added", async () => {
    await relaunchApp();

    expect(screen.getByText(/Please add it again/)).toBeOnTheScreen();
  });

  describePlatform("android", () => {
    test("reopens with the pending photo", async () => {
      native.imagePicker.getPendingResultAsync.mockResolvedValueOnce({
        canceled: false,
        assets: [{ uri: createCachedImage("ImagePicker") }],
      });

      await relaunchApp();

      expect(screen.getAllByLabelText(/^Remove photo/)).toHaveLength(1);
    });
  });
});
