import { Asset } from "expo-asset";
import { fetch } from "expo/fetch";
import { cityData } from "@/services/cityData";

jest.mock("expo-asset", () => ({ Asset: { loadAsync: jest.fn() } }));
jest.mock("expo/fetch", () => ({ fetch: jest.fn() }));

// In an Android release build, uri is a resource name that fetch cannot open.
const ASSET = {
  uri: "assets_data_cities",
  localUri: "file:///cache/ExponentAsset-1.tsv",
};

beforeEach(() => {
  Asset.loadAsync.mockResolvedValue([ASSET]);
  fetch.mockReset();
});

test("reads the text from the asset's local file", async () => {
  fetch.mockResolvedValue({ ok: true, text: async () => "Seoul|서울" });

  await expect(cityData.readText()).resolves.toBe("Seoul|서울");
  expect(fetch.mock.calls).toEqual([[ASSET.localUri]]);
});

test("rejects when the local file is missing", async () => {
  fetch.mockResolvedValue({ ok: false, status: 404 });

  await expect(cityData.readText()).rejects.toThrow("status 404");
});

test("rejects when the asset cannot be copied to the cache", async () => {
  Asset.loadAsync.mockRejectedValue(new Error("Unable to download asset"));

  await expect(cityData.readText()).rejects.toThrow("Unable to download asset");
});
