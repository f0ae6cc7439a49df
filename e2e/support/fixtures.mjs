import { test as baseTest, expect } from "@playwright/test";

export { expect };

export const test = baseTest.extend({
  /** Matches the console warnings and errors that a test causes on purpose. */
  expectedConsolePattern: [null, { option: true }],

  consoleCheck: [
    async ({ page, expectedConsolePattern }, runTest) => {
      const messages = [];
      page.on("pageerror", (error) => messages.push(error.message));
      page.on("console", (message) => {
        if (["warning", "error"].includes(message.type()))
          messages.push(message.text());
      });
      await runTest();
      expect(
        messages.filter((text) => !expectedConsolePattern?.test(text)),
      ).toEqual([]);
    },
    { auto: true },
  ],

  /** Aborts every external request that a test has not routed, and fails the test. */
  networkCheck: [
    async ({ context }, runTest) => {
      const externalUrls = [];
      await context.route(/^https?:\/\/(?!127\.0\.0\.1:)/, (route) => {
        externalUrls.push(route.request().url());
        return route.abort();
      });
      await runTest();
      expect(externalUrls).toEqual([]);
    },
    { auto: true },
  ],
});
