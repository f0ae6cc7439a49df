import {
  getControl,
  getDialog,
  openSettings,
  openTab,
  pressButton,
} from "./support/actions.mjs";
import {
  addAnniversary,
  expectReminders,
  fillNewAnniversary,
} from "./support/anniversaries.mjs";
import { installClock, returnToForeground } from "./support/clock.mjs";
import { expect, test } from "./support/fixtures.mjs";
import { switchLanguage } from "./support/language.mjs";

const FIRST_KISS = {
  title: "First kiss",
  date: "2027-03-15",
  lead: "3 days before",
};
const FIRST_KISS_REMINDER = createReminder(
  "2027-03-12",
  "In 3 days: First kiss",
);

/** `day` must be outside Berlin's daylight saving time. */
function createReminder(day, title) {
  return { title, at: new Date(`${day}T09:00:00+01:00`).toISOString() };
}

function setPermission(page, permission) {
  return page.evaluate(
    (value) => globalThis.dev.setNotificationPermission(value),
    permission,
  );
}

function tapNotification(page, kind) {
  return page.evaluate((value) => globalThis.dev.tapNotification(value), kind);
}

function expectSelectedTab(page, label) {
  return expect(page.getByRole("tab", { selected: true })).toHaveText(label);
}

test.beforeEach(({ page }) => installClock(page, "2027-03-10T18:00:00+01:00"));

test.describe("when permission is granted on request", () => {
  test.beforeEach(async ({ page }) => {
    await page.goto("/?sample=0");
    await openTab(page, "couple");
  });

  test("an anniversary has one 09:00 reminder until it is deleted", async ({
    page,
  }) => {
    await addAnniversary(page, FIRST_KISS);
    await expectReminders(page, [FIRST_KISS_REMINDER]);

    await page.getByTestId("anniversary-row").click();
    await pressButton(page, "Delete");
    await pressButton(getDialog(page), "Delete");
    await expect(page.getByTestId("anniversary-row")).toHaveCount(0);
    await expectReminders(page, []);
  });

  test("editing an anniversary replaces its reminder", async ({ page }) => {
    await addAnniversary(page, FIRST_KISS);
    await page.getByTestId("anniversary-row").click();
    await getControl(page, "textbox", "Title").fill("100% %{count} $&");
    await getControl(page, "radio", "On the day").click();
    await pressButton(page, "Save");

    await expect(page.getByTestId("anniversary-row")).toContainText(
      "On the day",
    );
    await expectReminders(page, [
      createReminder("2027-03-15", "Today: 100% %{count} $&"),
    ]);
  });

  test("the form offers a lead that fits when the chosen one is too long", async ({
    page,
  }) => {
    await fillNewAnniversary(page, {
      title: "Trip",
      date: "2027-03-12",
      lead: "7 days before",
    });
    await expect(page.getByRole("alert")).toContainText("too late");
    await expect(page.getByText("Next reminder: March 5, 2028")).toBeVisible();

    await pressButton(page, "Change to: 1 day before");
    await expect(
      page.getByText("Next reminder: March 11, 2027 at 9:00 AM"),
    ).toBeVisible();
    await pressButton(page, "Save");
    await expectReminders(page, [
      createReminder("2027-03-11", "Tomorrow: Trip"),
    ]);
  });

  test("reminder texts follow the language", async ({ page }) => {
    await addAnniversary(page, FIRST_KISS);
    await switchLanguage(page, "ko");
    await expectReminders(page, [
      createReminder("2027-03-12", "3일 후: First kiss"),
    ]);
  });

  test("one switch, off at first, schedules the milestones", async ({
    page,
  }) => {
    const milestoneSwitch = getControl(page, "switch", "Milestone reminders");
    await expect(milestoneSwitch).not.toBeChecked();

    await milestoneSwitch.click();
    await expectReminders(
      page,
      [
        "100 days",
        "200 days",
        "300 days",
        "1 year",
        "400 days",
        "500 days",
      ].map((duration) => ({ title: `Today: ${duration} together` })),
    );
  });

  test("the weekly reminder follows its switch, weekday and time", async ({
    page,
  }) => {
    const weeklySwitch = page.getByRole("switch", { name: "Weekly reminder" });
    await openSettings(page);
    await weeklySwitch.click();
    await pressButton(page, "Weekday Friday");
    await getControl(page, "radio", "Monday").click();
    await page.getByTestId("open-reminder-time").click();
    await getControl(page, "combobox", "Hour").selectOption("20");
    await getControl(page, "combobox", "Minute").selectOption("05");
    await pressButton(page, "Save");

    await expect(page.getByTestId("open-reminder-time")).toContainText(
      "8:05 PM",
    );
    await expectReminders(page, [{ weekday: 1, time: "20:05" }]);
    await weeklySwitch.click();
    await expectReminders(page, []);
  });

  test("a launch does not ask for permission", async ({ page }) => {
    await addAnniversary(page, FIRST_KISS);
    await expectReminders(page, [FIRST_KISS_REMINDER]);
    await setPermission(page, "undetermined");

    await page.reload();
    await page.getByTestId("spin").waitFor();
    // The tap is handled only after the launch has started its background tasks.
    await tapNotification(page, "dated");
    await expect(page.getByTestId("anniversary-row")).toContainText(
      "Reminder off",
    );
    await expectReminders(page, []);

    await pressButton(page, "Allow notifications");
    await expectReminders(page, [FIRST_KISS_REMINDER]);
  });

  test("a past anniversary does not ask for permission", async ({ page }) => {
    await addAnniversary(page, {
      title: "Concert",
      date: "2027-03-01",
      repeatsYearly: false,
    });

    // The scheduler's stand-in stores the answer to a request under this key.
    const answer = await page.evaluate(() =>
      localStorage.getItem("dev.notificationPermission"),
    );
    expect(answer).toBeNull();
  });

  test("tapping a notification shows its tab, whatever was open", async ({
    page,
  }) => {
    await openSettings(page);
    await tapNotification(page, "weekly");
    await expectSelectedTab(page, "Roulette");

    await pressButton(page, "Budget: Any budget");
    await tapNotification(page, "dated");
    await expectSelectedTab(page, "Couple");
    await expect(getControl(page, "heading", "Maximum budget")).toBeHidden();
  });
});

test.describe("when permission is denied", () => {
  test.beforeEach(({ page }) => page.goto("/?sample=0&notifications=denied"));

  test("the weekly switch stays off and a banner opens system settings", async ({
    page,
  }) => {
    const weeklySwitch = page.getByRole("switch", { name: "Weekly reminder" });
    await openSettings(page);
    await weeklySwitch.click();
    // The stand-in for system settings writes to the console.
    await Promise.all([
      page.waitForEvent("console", (message) =>
        message.text().includes("system settings"),
      ),
      pressButton(page, "Open system settings"),
    ]);

    await expect(weeklySwitch).not.toBeChecked();
    await expectReminders(page, []);
  });

  test("an anniversary saves without a reminder until a grant is noticed on return", async ({
    page,
  }) => {
    const row = page.getByTestId("anniversary-row");
    const banner = page.getByText("Notifications are off");
    await openTab(page, "couple");
    await addAnniversary(page, FIRST_KISS);
    await expect(row).toContainText("Reminder off");
    await expect(banner).toBeVisible();

    await setPermission(page, "granted");
    await returnToForeground(page, "2027-03-10T18:05:00+01:00");
    await expect(row).toContainText("3 days before");
    await expect(banner).toBeHidden();
    await expectReminders(page, [FIRST_KISS_REMINDER]);
  });
});
