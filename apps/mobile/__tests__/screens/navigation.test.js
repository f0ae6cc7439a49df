import {
  enterText,
  finishSpin,
  launchApp,
  openScreen,
  pressControl,
  pressHardwareBack,
  queryHeading,
} from "./app";
import { screen } from "@testing-library/react-native";
import { Modal } from "react-native";
import { describePlatform } from "../services/nativeModules";
import { storeHistory, storeProfile } from "./storedData";

// Every test also fails on console output and on text outside a Text element.
describe("without records", () => {
  test.each([
    ["roulette", "What shall we do?"],
    ["history", "No dates yet — spin the wheel"],
    ["stats", "Complete a date to see stats"],
    ["couple", "Anniversaries"],
    ["categories", "Active"],
  ])("the %s tab renders", async (tabName, expectedHeading) => {
    await storeProfile();
    await launchApp();

    await openScreen(tabName);

    expect(queryHeading(expectedHeading)).toBeOnTheScreen();
  });
});

describe("with a record and an anniversary", () => {
  test.each([
    ["history list", ["history"], "Blue Door"],
    [
      "history calendar",
      ["history", "Show calendar", "Next month"],
      "No dates in this period.",
    ],
    ["month chart", ["stats"], "Dates per month"],
    ["record detail", ["history", /Blue Door/], "Delete"],
    ["photo viewer", ["history", /Blue Door/, "Photo 2 of 2"], "2 / 2"],
    ["record editor", ["history", /Blue Door/, "Edit"], "2/10"],
    ["blank record editor", ["history", "+ Add"], "0/10"],
    ["profile editor", ["couple", "Edit profile"], "Emoji for Mia"],
    ["anniversary editor", ["couple", /First kiss/], "Edit anniversary"],
    ["blank anniversary editor", ["couple", "Add anniversary"], "Title"],
    ["category editor", ["categories", /Pottery class/], "Edit category"],
    ["blank category editor", ["categories", "New category"], "Times of day"],
    ["settings screen", ["couple", "Settings"], "Weekly reminder"],
    ["about screen", ["couple", "Settings", "About"], "Your privacy"],
    ["erase screen", ["couple", "Settings", "Erase all data"], "Start over?"],
    ["city screen", ["couple", "Settings", /Weather city/], /^Only the city's/],
  ])("the %s renders", async (_screenName, path, expectedText) => {
    await storeHistory();
    await launchApp();

    await openScreen(...path);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

// On iOS, a modal that closes while it presents another one blocks all touches.
test("Never suggest asks for confirmation without a second modal", async () => {
  await storeProfile();
  await launchApp();
  await pressControl("Spin");
  await finishSpin();

  await pressControl("Never suggest");

  expect(queryHeading(/^Never suggest/)).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

describe("a screen that throws", () => {
  beforeEach(async () => {
    const { database } = await storeHistory();
    // Intl throws a RangeError when the history list formats this day.
    await database.runTransaction((transaction) =>
      transaction.run("UPDATE records SET date = '2026-13-45'"),
    );
    await launchApp();
    await openScreen("history");
    expect(console.error.mock.calls.flat().join()).toContain("RangeError");
    console.error.mockClear();
  });

  test("shows the error screen with a retry", () => {
    expect(queryHeading("Something went wrong")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Try again" })).toBeEnabled();
  });

  test("leaves the other tabs usable", async () => {
    await openScreen("couple");

    expect(queryHeading("Anniversaries")).toBeOnTheScreen();
  });
});

describePlatform("android", () => {
  describe.each([
    ["record", ["history", "+ Add"], "Note"],
    ["profile", ["couple", "Edit profile"], "Your name"],
    ["anniversary", ["couple", /Add anniversary/], "Title"],
    ["category", ["categories", "New category"], "Name"],
  ])("hardware back in the %s editor", (_editorName, path, fieldLabel) => {
    beforeEach(async () => {
      await storeProfile();
      await launchApp();
      await openScreen(...path);
    });

    test("closes an unchanged form", async () => {
      await pressHardwareBack();

      expect(screen.queryByLabelText(fieldLabel)).toBeNull();
    });

    test("keeps the edits when discarding is declined", async () => {
      await enterText(fieldLabel, "Picnic");

      await pressHardwareBack();
      await pressControl("Keep editing");

      expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue("Picnic");
    });

    test("closes the form when discarding is confirmed", async () => {
      await enterText(fieldLabel, "Picnic");

      await pressHardwareBack();
      await pressControl("Discard");

      expect(screen.queryByLabelText(fieldLabel)).toBeNull();
    });
  });

  describe("hardware back in the onboarding", () => {
    beforeEach(async () => {
      await launchApp();
      await pressControl("Get started");
      await enterText("Your name", "Mia");
      await enterText("Your partner's name", "Jun");
    });

    test("returns to the previous step with its values", async () => {
      await pressControl("Continue");
      expect(queryHeading("Pick an emoji each")).toBeOnTheScreen();

      await pressHardwareBack();

      expect(screen.getByLabelText("Your name")).toHaveDisplayValue("Mia");
    });

    test("asks before dropping the first step's edits", async () => {
      await pressHardwareBack();

      expect(queryHeading("Discard your changes?")).toBeOnTheScreen();
    });
  });
});
