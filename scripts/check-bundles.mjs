import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";

const EXPORT_DIRECTORY = new URL("../apps/mobile/dist/", import.meta.url);
const PLATFORMS = ["ios", "android"];
const BYTES_PER_MEGABYTE = 1_000_000;

// Source map paths start at the repository root.
const APP_MODULE_PATTERN = /^\/apps\/mobile\/src\//;
const FORBIDDEN_MODULE_PATTERN = /^\/dev\/|\/__tests__\//;

function readExportedJson(relativePath) {
  return JSON.parse(
    readFileSync(new URL(relativePath, EXPORT_DIRECTORY), "utf8"),
  );
}

function checkBundle(platform, bundlePath) {
  assert(bundlePath, `metadata.json lists no bundle for ${platform}`);

  // Hermes source maps omit JSON modules; ESLint rejects those imports from dev/.
  const { sources } = readExportedJson(`${bundlePath}.map`);
  assert(
    sources.some((source) => APP_MODULE_PATTERN.test(source)),
    `The ${platform} bundle contains no module from apps/mobile/src`,
  );

  const forbiddenSources = sources.filter((source) =>
    FORBIDDEN_MODULE_PATTERN.test(source),
  );
  assert(
    forbiddenSources.length === 0,
    `The ${platform} bundle contains development modules: ${forbiddenSources.join(", ")}`,
  );

  const { size } = statSync(new URL(bundlePath, EXPORT_DIRECTORY));
  const megabytes = (size / BYTES_PER_MEGABYTE).toFixed(2);
  console.log(`${platform}: ${megabytes} MB in ${bundlePath}`);
}

const { fileMetadata } = readExportedJson("metadata.json");
for (const platform of PLATFORMS) {
  checkBundle(platform, fileMetadata[platform]?.bundle);
}
