import {
  advanceClock,
  launchApp,
  openScreen,
  pressControl,
  pressHardwareBack,
  queryHeading,
  setAppState,
} from "./app";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Modal } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { files } from "@/services/files";
import { describePlatform, native } from "../services/nativeModules";
import { storeHistory, storeProfile } from "./storedData";

// The swipeable row measures its action on the UI thread, which Jest lacks.
jest.mock("react-native-reanimated", () => ({
  __esModule: true,
  ...jest.requireActual("react-native-reanimated"),
  measure: () => ({ pageX: 0 }),
}));

const { authenticateAsync, getEnrolledLevelAsync } = native.authentication;

function getFirstDetector(handlerName) {
  return screen
    .UNSAFE_getAllByType(GestureDetector)
    .find(({ props }) => props.gesture.handlerName === handlerName);
}

async function swipeFirstRowOpen() {
  const { gesture, children: row } =
    getFirstDetector("PanGestureHandler").props;
  const event = { translationX: -300, velocityX: 0 };
  act(() => {
    row.props.onLayout({ nativeEvent: { layout: { width: 358 } } });
    gesture.handlers.onStart(event);
    gesture.handlers.onUpdate(event);
    gesture.handlers.onEnd(event);
  });
  await advanceClock(2000);
}

// An active tap gesture cancels the presses of the row's controls.
test("a category row disables its tap gesture after the swipe action", async () => {
  await storeProfile();
  await launchApp();
  await openScreen("categories");
  await swipeFirstRowOpen();
  const tapDetector = getFirstDetector("TapGestureHandler");
  expect(tapDetector.props.gesture.config.enabled).toBe(true);

  await pressControl("Blacklist");

  expect(tapDetector.props.gesture.config.enabled).toBe(false);
});

test("leaving Categories dismisses the toast of a moved category", async () => {
  await storeProfile();
  await launchApp();
  await openScreen("categories");
  await pressControl("Favorite: Cinema", "checkbox");
  expect(screen.getByText("Cinema → Favorites")).toBeOnTheScreen();

  await openScreen("roulette");

  expect(screen.queryByText("Cinema → Favorites")).toBeNull();
});

// iOS would not present the result while a sheet is open.
test.each([/^Budget/, /^Time of day/])(
  "the %s filter is disabled during a spin",
  async (name) => {
    await storeProfile();
    await launchApp();

    await pressControl("Spin");

    expect(screen.getByRole("button", { name })).toBeDisabled();
  },
);

test("a file that Erase cannot delete is reported on the welcome screen", async () => {
  await storeHistory();
  await launchApp();
  await openScreen("couple", "Settings", "Erase all data", "Erase all data");
  jest.spyOn(files, "clearCaches").mockRejectedValueOnce(new Error("EIO"));

  await pressControl("Erase everything");

  expect(screen.getByText("Get started")).toBeOnTheScreen();
  expect(screen.getByText(/^Some files couldn't be deleted/)).toBeOnTheScreen();
  expect(console.warn).toHaveBeenCalledWith(new Error("EIO"));
  console.warn.mockClear();
});

describe("with the app lock on", () => {
  beforeEach(async () => {
    const { settingsStore } = await storeHistory();
    await settingsStore.update({ isLockEnabled: true });
    getEnrolledLevelAsync.mockResolvedValue(1);
    authenticateAsync.mockResolvedValue({ success: true });
    await launchApp();
  });

  test("an export that finishes behind the lock is shared only after the unlock", async () => {
    await openScreen("couple", "Settings");
    authenticateAsync.mockResolvedValueOnce({ success: false });
    fireEvent.press(screen.getByTestId("export-backup"));
    await setAppState("background");
    jest.setSystemTime(Date.now() + 120_000);
    await setAppState("active");
    expect(native.sharing.shareAsync).not.toHaveBeenCalled();

    await pressControl("Unlock");

    expect(native.sharing.shareAsync).toHaveBeenCalledTimes(1);
  });

  describePlatform("ios", () => {
    test("the app switcher hides the photo viewer", async () => {
      await openScreen("history", /Blue Door/, "Photo 1 of 2");

      await setAppState("inactive");

      expect(screen.UNSAFE_getByType(Modal).props.style).toEqual({
        opacity: 0,
      });
    });
  });

  describePlatform("android", () => {
    test("hardware back keeps the screen behind the lock", async () => {
      await openScreen("couple", "Settings");
      authenticateAsync.mockResolvedValueOnce({ success: false });
      await setAppState("background");
      jest.setSystemTime(Date.now() + 120_000);
      await setAppState("active");

      await pressHardwareBack();
      await pressControl("Unlock");

      expect(queryHeading("Settings")).toBeOnTheScreen();
    });
  });
});
