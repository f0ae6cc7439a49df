import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import builtIns from "@/i18n/builtIns/en.json";
import messages from "@/i18n/messages/en.json";
import {
  BUDGETS,
  CATEGORY_SETTINGS,
  RECORD_STATUSES,
  TIMES_OF_DAY,
} from "@/utils/model";
import { flattenCatalog } from "../support/catalog";

const SOURCE_DIRECTORY = path.join(__dirname, "../../src");

const sourceText = readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter((fileName) => /\.jsx?$/.test(fileName))
  .map((fileName) =>
    readFileSync(path.join(SOURCE_DIRECTORY, fileName), "utf8"),
  )
  .join("\n");

function listCaptures(pattern) {
  const captures = [...sourceText.matchAll(pattern)].map((match) => match[1]);
  expect(captures).not.toEqual([]);
  return [...new Set(captures)];
}

/** Finds key literals outside t() too: in conditions, tables and schemas. */
function listNamespacedLiterals() {
  const namespaces = Object.keys(messages).join("|");
  return listCaptures(new RegExp(`"((?:${namespaces})(?:\\.\\w+)+)"`, "g"));
}

/** Turns t(`status.${value}`) into /^status\..+$/. */
function listTemplatePatterns() {
  return listCaptures(/\bt\(\s*`([^`]+)`/g).map((template) => {
    const literalParts = template
      .split(/\$\{[^}]+\}/)
      .map((part) => part.replaceAll(".", "\\."));
    return new RegExp(`^${literalParts.join(".+")}$`);
  });
}

const catalogKeys = Object.keys(flattenCatalog({ ...messages, builtIns }));

function listMissingKeys(keys) {
  return keys.filter((key) => !catalogKeys.includes(key));
}

test.each([
  ["t() argument", /\bt\(\s*"([^"]+)"/g],
  ["errorKey", /\berrorKey\s*[:=]\s*"([^"]+)"/g],
])("every literal %s is a message key", (_, pattern) => {
  expect(listMissingKeys(listCaptures(pattern))).toEqual([]);
});

test("every string literal in a message namespace is a message key", () => {
  expect(listMissingKeys(listNamespacedLiterals())).toEqual([]);
});

test("every template literal passed to t() matches a message key", () => {
  const unmatchedPatterns = listTemplatePatterns().filter(
    (pattern) => !catalogKeys.some((key) => pattern.test(key)),
  );
  expect(unmatchedPatterns).toEqual([]);
});

test.each([
  ["budget", BUDGETS],
  ["budgetTags", BUDGETS],
  ["setting", CATEGORY_SETTINGS],
  ["status", RECORD_STATUSES],
  ["time", TIMES_OF_DAY],
])("the %s namespace names every option", (namespace, options) => {
  const keys = options.map((option) => `${namespace}.${option}`);
  expect(listMissingKeys(keys)).toEqual([]);
});

test("every message key is used", () => {
  const literals = listNamespacedLiterals();
  const patterns = listTemplatePatterns();
  const unusedKeys = catalogKeys.filter(
    (key) =>
      !literals.includes(key) && !patterns.some((pattern) => pattern.test(key)),
  );
  expect(unusedKeys).toEqual([]);
});

test("no message with a placeholder is requested without params", () => {
  const messagesByKey = flattenCatalog(messages);
  const keysWithPlaceholders = listCaptures(/\bt\(\s*"([^"]+)",?\s*\)/g).filter(
    (key) => /%\{/.test(JSON.stringify(messagesByKey[key])),
  );
  expect(keysWithPlaceholders).toEqual([]);
});
