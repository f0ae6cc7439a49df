import { describePlatform, native } from "./nativeModules";
import { deviceLock } from "@/services/deviceLock";

const LABELS = { promptMessage: "Unlock Twospin", cancelLabel: "Not now" };
const { authentication, screenCapture } = native;

test.each([
  { credential: "nothing", level: 0, expected: false },
  { credential: "a passcode", level: 1, expected: true },
  { credential: "weak biometrics", level: 2, expected: true },
  { credential: "strong biometrics", level: 3, expected: true },
])(
  "hasCredential is $expected with $credential",
  async ({ level, expected }) => {
    authentication.getEnrolledLevelAsync.mockResolvedValue(level);

    expect(await deviceLock.hasCredential()).toBe(expected);
  },
);

test("authenticate passes the labels and allows the passcode", async () => {
  authentication.authenticateAsync.mockResolvedValue({ success: true });

  await deviceLock.authenticate(LABELS);

  expect(authentication.authenticateAsync).toHaveBeenCalledWith({
    ...LABELS,
    disableDeviceFallback: false,
  });
});

test.each([{ success: true }, { success: false, error: "user_cancel" }])(
  "authenticate returns $success",
  async (result) => {
    authentication.authenticateAsync.mockResolvedValue(result);

    expect(await deviceLock.authenticate(LABELS)).toBe(result.success);
  },
);

describePlatform("ios", () => {
  test("switcher protection blurs without blocking screenshots", async () => {
    await deviceLock.setSwitcherProtection(true);

    expect(screenCapture.enableAppSwitcherProtection).toHaveBeenCalledWith(1);
    expect(screenCapture.preventScreenCapture).not.toHaveBeenCalled();
  });

  test("disabling switcher protection removes the blur", async () => {
    await deviceLock.setSwitcherProtection(false);

    expect(screenCapture.disableAppSwitcherProtection).toHaveBeenCalledTimes(1);
  });
});

describePlatform("android", () => {
  test("switcher protection sets FLAG_SECURE", async () => {
    await deviceLock.setSwitcherProtection(true);

    expect(screenCapture.preventScreenCapture).toHaveBeenCalledTimes(1);
  });

  test("disabling switcher protection clears FLAG_SECURE", async () => {
    await deviceLock.setSwitcherProtection(false);

    expect(screenCapture.allowScreenCapture).toHaveBeenCalledTimes(1);
  });
});
