import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { XML, compileModsAsync } from "expo/config-plugins";
import withAndroidBackupExclusion from "../../plugins/withAndroidBackupExclusion";
import withIosBackupExclusion from "../../plugins/withIosBackupExclusion";

const TEMPLATE_ARCHIVE = require.resolve("expo/template.tgz");

let projectRoot;

beforeEach(() => {
  projectRoot = mkdtempSync(path.join(tmpdir(), "twospin-template-"));
  execFileSync("tar", ["-xzf", TEMPLATE_ARCHIVE, "--strip-components=1"], {
    cwd: projectRoot,
  });
});

afterEach(() => {
  rmSync(projectRoot, { recursive: true });
});

function applyPlugin(plugin, platform) {
  const config = plugin({
    name: "HelloWorld",
    slug: "hello-world",
    _internal: { projectRoot },
  });
  return compileModsAsync(config, { projectRoot, platforms: [platform] });
}

describe("withIosBackupExclusion", () => {
  const getAppDelegatePath = () =>
    path.join(projectRoot, "ios/HelloWorld/AppDelegate.swift");
  const readAppDelegate = () => readFileSync(getAppDelegatePath(), "utf8");

  test("excludes Documents at launch, before React Native starts", async () => {
    await applyPlugin(withIosBackupExclusion, "ios");

    const [launchSource] = readAppDelegate().match(
      /didFinishLaunchingWithOptions.*?startReactNative/s,
    );
    expect(launchSource).toMatch(
      /\.documentDirectory.*isExcludedFromBackup = true.*setResourceValues/s,
    );
  });

  test("is idempotent", async () => {
    await applyPlugin(withIosBackupExclusion, "ios");
    const firstResult = readAppDelegate();

    await applyPlugin(withIosBackupExclusion, "ios");

    expect(readAppDelegate()).toBe(firstResult);
  });

  test("rejects when the anchor is missing from AppDelegate.swift", async () => {
    writeFileSync(
      getAppDelegatePath(),
      readAppDelegate().replace("let delegate =", "let renamed ="),
    );

    await expect(applyPlugin(withIosBackupExclusion, "ios")).rejects.toThrow(
      /Failed to match.*let delegate/,
    );
  });
});

describe("withAndroidBackupExclusion", () => {
  test.each(["cloud-backup", "device-transfer"])(
    "excludes the app's storage from %s",
    async (section) => {
      await applyPlugin(withAndroidBackupExclusion, "android");

      const rules = await XML.readXMLAsync({
        path: path.join(
          projectRoot,
          "android/app/src/main/res/xml/data_extraction_rules.xml",
        ),
      });
      const [{ exclude }] = rules["data-extraction-rules"][section];
      expect(exclude.map((element) => element.$)).toEqual([
        { domain: "root", path: "." },
        { domain: "file", path: "." },
        { domain: "database", path: "." },
        { domain: "sharedpref", path: "." },
        { domain: "external", path: "." },
      ]);
    },
  );
});
