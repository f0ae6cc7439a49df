import { Platform } from "react-native";
import { native } from "./nativeModules";
import { haptics } from "@/services/haptics";

const TICK_METHOD = Platform.select({
  android: "performHapticsAsync",
  ios: "selectionAsync",
});

test("playTick plays the platform's tick", () => {
  haptics.playTick();

  expect(native.haptics[TICK_METHOD]).toHaveBeenCalledTimes(1);
});

test("playSuccess plays the success feedback", () => {
  haptics.playSuccess();

  expect(native.haptics.notificationAsync).toHaveBeenCalledWith("success");
});

test.each([
  ["playTick", TICK_METHOD],
  ["playSuccess", "notificationAsync"],
])("%s logs a failure instead of rejecting", async (method, nativeMethod) => {
  const error = new Error(`${nativeMethod} failed`);
  native.haptics[nativeMethod].mockRejectedValue(error);
  const warn = jest.spyOn(console, "warn").mockImplementationOnce(() => {});

  haptics[method]();
  await new Promise((resolve) => setTimeout(resolve, 0));

  expect(warn).toHaveBeenLastCalledWith(expect.any(String), error);
});
