export async function visitStartupFailureScreen({ page, text, inspectScreen }) {
  // A second tab cannot open the database while the first one holds it.
  const firstPage = await page.context().newPage();
  await firstPage.goto("/");
  await firstPage.getByText(text.welcome.tagline).waitFor();
  await page.goto("/");
  await page.getByText(text.errors.startupTitle).waitFor();
  await inspectScreen("startup-failure");
}
