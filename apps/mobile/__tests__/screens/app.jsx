/** Drives the production entry. Import this file before any module of the app. */
import "./nativeViews";
import "./device";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState, DeviceEventEmitter } from "react-native";

const CLOCK_STEP_COUNT = 10;
const MAX_SPIN_DURATION_MS = 4000;

// Each launch evaluates index.js again, but its imports are loaded only once.
for (const moduleName of ["@/app/root", "@/services"]) {
  const loadedModule = jest.requireActual(moduleName);
  jest.doMock(moduleName, () => loadedModule);
}

const registerRootComponent = jest
  .spyOn(jest.requireMock("expo"), "registerRootComponent")
  .mockImplementation();

jest.useFakeTimers();
jest.spyOn(console, "error").mockImplementation();
jest.spyOn(console, "warn").mockImplementation();

// A test that expects console output clears the mock after asserting on it.
afterEach(() => {
  expect(console.error.mock.calls).toEqual([]);
  expect(console.warn.mock.calls).toEqual([]);
});

/** React Native rejects these strings and numbers; the test renderer does not. */
function findTextOutsideText(element) {
  if (typeof element === "string") return [element];
  if (element.type === "Text") return [];
  return element.children.flatMap(findTextOutsideText);
}

/** Advances the fake clock in steps, because each render may start new timers. */
export async function advanceClock(durationMs = 500) {
  for (let step = 0; step < CLOCK_STEP_COUNT; step += 1) {
    await act(() =>
      jest.advanceTimersByTimeAsync(durationMs / CLOCK_STEP_COUNT),
    );
  }
  expect(findTextOutsideText(screen.UNSAFE_root)).toEqual([]);
}

export async function launchApp() {
  jest.isolateModules(() => require("../../index"));
  const [Root] = registerRootComponent.mock.lastCall;
  render(<Root />);
  await advanceClock();
}

/** Keeps only what outlives the process: the database, settings and files. */
export async function relaunchApp() {
  screen.unmount();
  await launchApp();
}

export async function pressControl(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceClock();
}

/** Selects `tabName`, then presses each of `buttonNames` in order. */
export async function openScreen(tabName, ...buttonNames) {
  fireEvent.press(screen.getByTestId(`tab-${tabName}`));
  await advanceClock();
  for (const name of buttonNames) await pressControl(name);
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceClock();
}

export async function pressHardwareBack() {
  act(() => DeviceEventEmitter.emit("hardwareBackPress"));
  await advanceClock();
}

export async function setAppState(state) {
  const subscriptions = [...AppState.addEventListener.mock.calls];
  act(() => subscriptions.forEach(([, listener]) => listener(state)));
  await advanceClock();
}

export function finishSpin() {
  return advanceClock(MAX_SPIN_DURATION_MS);
}

export function queryHeading(name) {
  return screen.queryByRole("heading", { name });
}
