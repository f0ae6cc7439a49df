import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { describePlatform, native } from "./nativeModules";
import { documentPicker } from "@/services/documentPicker";
import { files } from "@/services/files";

jest.mock("expo-crypto", () => ({
  randomUUID: require("node:crypto").randomUUID,
}));

const PICKED_URI = Platform.select({
  android: "content://downloads/document/msf%3A42",
  ios: "file:///container/tmp/app.twospin.mobile-Inbox/backup.json",
});
const { getDocumentAsync } = native.documentPicker;

function pickDocument(text) {
  const source = new File(PICKED_URI);
  source.create({ intermediates: true, overwrite: true });
  source.write(text);
  // An Android provider need not know the size.
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: PICKED_URI, size: null }],
  });
  return documentPicker.pickDocument();
}

function listCachedDocuments() {
  return new Directory(Paths.cache, "DocumentPicker").list();
}

beforeEach(() => documentPicker.deleteCopies());

test("accepts every file type and disables the picker's blocking copy", async () => {
  await pickDocument("{}");

  expect(getDocumentAsync).toHaveBeenCalledWith(
    expect.objectContaining({ type: ["*/*"], copyToCacheDirectory: false }),
  );
});

test("returns null when cancelled", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickDocument()).toBeNull();
});

test("returns a uri that Files.openReader can read", async () => {
  const uri = await pickDocument('{"version":1}');

  const reader = await files.openReader(uri);

  expect(new TextDecoder().decode(await reader.read(reader.size))).toBe(
    '{"version":1}',
  );
});

test("returns a uri that Files.deleteTemporaryFile deletes", async () => {
  const uri = await pickDocument("{}");

  await files.deleteTemporaryFile(uri);

  expect(listCachedDocuments()).toEqual([]);
});

test("deleting the previous pick keeps the current one", async () => {
  const previousUri = await pickDocument("first");
  const uri = await pickDocument("second");

  await files.deleteTemporaryFile(previousUri);

  expect(new File(uri).textSync()).toBe("second");
});

test("deleteCopies deletes every remaining copy", async () => {
  await pickDocument("{}");

  await documentPicker.deleteCopies();

  expect(new Directory(Paths.cache, "DocumentPicker").exists).toBe(false);
});

describePlatform("ios", () => {
  test("moves the system's copy instead of duplicating it", async () => {
    await pickDocument("{}");

    expect(new File(PICKED_URI).exists).toBe(false);
  });
});

describePlatform("android", () => {
  test("keeps the user's original", async () => {
    await pickDocument("{}");

    expect(await new File(PICKED_URI).text()).toBe("{}");
  });

  test("does not copy a file that is too large to import", async () => {
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: PICKED_URI, size: 8_000_000_001 }],
    });

    expect(await documentPicker.pickDocument()).toBe(PICKED_URI);
  });

  test("deletes a partial copy after a failure", async () => {
    jest
      .spyOn(File.prototype, "copy")
      .mockImplementationOnce(async (target) => {
        target.write("{");
        throw new Error("ENOSPC");
      });

    await expect(pickDocument("{}")).rejects.toThrow("ENOSPC");
    expect(listCachedDocuments()).toEqual([]);
  });
});
