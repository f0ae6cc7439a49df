import { Asset } from "expo-asset";
import { fetch } from "expo/fetch";

/**
 * In a release build localUri is a file URL, which Expo's fetch reads and
 * decodes off the JavaScript thread. No network request is made.
 */
async function readText() {
  const [asset] = await Asset.loadAsync(
    require("../../assets/data/cities.tsv"),
  );
  const response = await fetch(asset.localUri);
  if (!response.ok) {
    throw new Error(
      `Reading ${asset.localUri} failed with status ${response.status}`,
    );
  }
  return response.text();
}

export const cityData = { readText };
