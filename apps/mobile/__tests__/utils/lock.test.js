import { isLockTimeoutExceeded } from "@/utils/lock";

const MINUTE_MS = 60_000;

test.each([
  [0, false],
  [MINUTE_MS - 1, false],
  [MINUTE_MS, true],
])("%i ms in the background exceeds the timeout: %s", (elapsedMs, expected) => {
  expect(isLockTimeoutExceeded(elapsedMs, false)).toBe(expected);
});

test("five minutes in a picker or share sheet do not lock the app", () => {
  expect(isLockTimeoutExceeded(5 * MINUTE_MS, true)).toBe(false);
});

test("a picker that stays open for an hour does not bypass the lock", () => {
  expect(isLockTimeoutExceeded(60 * MINUTE_MS, true)).toBe(true);
});

test.each([false, true])(
  "a clock that was set back locks the app (wasInSystemUi: %s)",
  (wasInSystemUi) => {
    expect(isLockTimeoutExceeded(-1, wasInSystemUi)).toBe(true);
  },
);
