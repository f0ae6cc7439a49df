const LOCK_TIMEOUT_MS = 60_000;
// Android moves the app to the background while a picker or share sheet is open.
const SYSTEM_UI_LOCK_TIMEOUT_MS = 15 * 60_000;

/** A negative `backgroundMs` means that the clock was set back. */
export function isLockTimeoutExceeded(backgroundMs, wasInSystemUi) {
  const timeoutMs = wasInSystemUi ? SYSTEM_UI_LOCK_TIMEOUT_MS : LOCK_TIMEOUT_MS;
  return backgroundMs < 0 || backgroundMs >= timeoutMs;
}
