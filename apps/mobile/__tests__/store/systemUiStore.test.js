import { runWithSystemUi, systemUiStore } from "@/store/systemUiStore";

function isSystemUiOpen() {
  return systemUiStore.getState().isOpen;
}

test("isOpen is true only while the task runs", async () => {
  expect(await runWithSystemUi(async () => isSystemUiOpen())).toBe(true);
  expect(isSystemUiOpen()).toBe(false);
});

test("isOpen is reset when the task rejects", async () => {
  const result = runWithSystemUi(() => Promise.reject(new Error("No camera")));
  await expect(result).rejects.toThrow("No camera");
  expect(isSystemUiOpen()).toBe(false);
});
