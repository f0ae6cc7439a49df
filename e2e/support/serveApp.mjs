import { startStaticServer } from "../../scripts/staticServer.mjs";

/** Playwright's global setup. It returns the teardown. */
export default async function serveApp() {
  const server = await startStaticServer(
    process.env.BUILD_DIRECTORY ?? "dev/dist",
  );
  process.env.PLAYWRIGHT_TEST_BASE_URL = server.url;
  return server.close;
}
