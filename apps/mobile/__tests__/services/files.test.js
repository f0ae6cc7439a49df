import { Directory, File, Paths } from "expo-file-system";
import { native } from "./nativeModules";
import { files } from "@/services/files";

// These tests run on the in-memory native module that expo-file-system ships.
function createFile(root, path, text = "content") {
  const file = new File(root, path);
  file.create({ intermediates: true });
  file.write(text);
  return file;
}

function readText(path) {
  return new File(Paths.document, path).text();
}

async function writeChunks(path, chunks) {
  const writer = await files.openWriter(path);
  for (const chunk of chunks)
    await writer.write(new TextEncoder().encode(chunk));
  await writer.close();
}

beforeEach(() => {
  for (const root of [Paths.document, Paths.cache]) {
    for (const entry of root.list()) entry.delete();
  }
});

test("getUri resolves a path against the document directory", async () => {
  expect(await files.getUri("photos/a.jpg")).toBe(
    `${Paths.document.uri}photos/a.jpg`,
  );
});

test("hasFile distinguishes present and missing files", async () => {
  createFile(Paths.document, "photos/a.jpg");

  expect(await files.hasFile("photos/a.jpg")).toBe(true);
  expect(await files.hasFile("photos/b.jpg")).toBe(false);
});

describe("listFiles", () => {
  test("returns relative paths that include the directory", async () => {
    createFile(Paths.document, "photos/a.jpg");
    createFile(Paths.document, "photos/b.jpg");
    createFile(Paths.document, "thumbnails/a.jpg");

    expect(await files.listFiles("photos")).toEqual([
      "photos/a.jpg",
      "photos/b.jpg",
    ]);
  });

  test("returns [] for a missing directory", async () => {
    expect(await files.listFiles("photos")).toEqual([]);
  });
});

describe("moveFromUri", () => {
  test("moves the file into a directory that does not exist yet", async () => {
    const source = createFile(Paths.cache, "ImageManipulator/a.jpg", "new");

    await files.moveFromUri(source.uri, "photos/a.jpg");

    expect(await readText("photos/a.jpg")).toBe("new");
    expect(source.exists).toBe(false);
  });

  test("overwrites the target", async () => {
    createFile(Paths.document, "photos/a.jpg", "old");
    const source = createFile(Paths.cache, "ImageManipulator/a.jpg", "new");

    await files.moveFromUri(source.uri, "photos/a.jpg");

    expect(await readText("photos/a.jpg")).toBe("new");
  });
});

describe("deletion", () => {
  test("deleteFile deletes only that file", async () => {
    createFile(Paths.document, "photos/a.jpg");
    createFile(Paths.document, "photos/b.jpg");

    await files.deleteFile("photos/a.jpg");

    expect(await files.listFiles("photos")).toEqual(["photos/b.jpg"]);
  });

  test("deleteDirectory deletes a directory that has files", async () => {
    createFile(Paths.document, "photos/a.jpg");

    await files.deleteDirectory("photos");

    expect(new Directory(Paths.document, "photos").exists).toBe(false);
  });

  test.each([
    ["deleteFile", "photos/a.jpg"],
    ["deleteDirectory", "photos"],
    ["deleteTemporaryFile", `${Paths.cache.uri}ImagePicker/a.jpg`],
  ])("%s accepts a missing target", async (method, target) => {
    await expect(files[method](target)).resolves.toBeUndefined();
  });

  test("deleteTemporaryFile deletes a file in the cache directory", async () => {
    const file = createFile(Paths.cache, "ImagePicker/a.jpg");

    await files.deleteTemporaryFile(file.uri);

    expect(file.exists).toBe(false);
  });

  test.each([
    "file:///storage/DCIM",
    "content://media/images",
    Paths.document.uri,
  ])("deleteTemporaryFile keeps a file in %s", async (root) => {
    const file = createFile(root, "a.jpg");

    await files.deleteTemporaryFile(file.uri);

    expect(file.exists).toBe(true);
  });
});

describe("clearCaches", () => {
  test.each(["ImagePicker", "ImageManipulator", "DocumentPicker"])(
    "deletes the output of %s",
    async (directory) => {
      const file = createFile(Paths.cache, `${directory}/a.jpg`);

      await files.clearCaches();

      expect(file.exists).toBe(false);
    },
  );

  test("keeps the app's unpacked assets", async () => {
    const font = createFile(Paths.cache, "ExponentAsset-font.ttf");

    await files.clearCaches();

    expect(font.exists).toBe(true);
  });

  test("clears both caches of expo-image", async () => {
    await files.clearCaches();

    expect(native.image.clearMemoryCache).toHaveBeenCalledTimes(1);
    expect(native.image.clearDiskCache).toHaveBeenCalledTimes(1);
  });
});

describe("openWriter", () => {
  test("writes chunks in order into a new directory", async () => {
    await writeChunks("exports/backup.json", ["ab", "cd"]);

    expect(await readText("exports/backup.json")).toBe("abcd");
  });

  test("truncates an existing file", async () => {
    createFile(Paths.document, "backup.json", "longer content");

    await writeChunks("backup.json", ["ab"]);

    expect(await readText("backup.json")).toBe("ab");
  });
});

describe("openReader", () => {
  function openReader(text) {
    return files.openReader(createFile(Paths.cache, "backup.json", text).uri);
  }

  test("reports the size in bytes", async () => {
    expect((await openReader("서울")).size).toBe(6);
  });

  test("reads up to maxByteCount bytes, and none at the end", async () => {
    const reader = await openReader("abc");

    expect([...(await reader.read(2))]).toEqual([97, 98]);
    expect([...(await reader.read(2))]).toEqual([99]);
    expect([...(await reader.read(2))]).toEqual([]);
  });

  test("close releases the handle", async () => {
    const reader = await openReader("abc");

    await reader.close();

    await expect(reader.read(1)).rejects.toThrow("closed");
  });

  test("rejects for a missing file", async () => {
    await expect(files.openReader(`${Paths.cache.uri}missing`)).rejects.toThrow(
      "does not exist",
    );
  });
});
