// Builds the bundled city list. docs/cities.md says where to get the inputs.
import { writeFileSync } from "node:fs";
import { formatAsset } from "./cities/format.mjs";
import { addNames } from "./cities/names.mjs";
import { readCities } from "./cities/places.mjs";
import { addLocalNames, readTranslations } from "./cities/translations.mjs";

const OUTPUT_URL = new URL(
  "../apps/mobile/assets/data/cities.tsv",
  import.meta.url,
);

const [dumpPath, localeDirectory] = process.argv.slice(2);
if (!localeDirectory) {
  console.error(
    "Usage: node scripts/build-cities.mjs <cities500.txt> <locale directory>",
  );
  process.exit(2);
}

const cities = addNames(
  addLocalNames(readCities(dumpPath), localeDirectory),
  readTranslations(localeDirectory),
);
const text = formatAsset(cities);
writeFileSync(OUTPUT_URL, text);
console.log(`Wrote ${cities.length} cities, ${Buffer.byteLength(text)} bytes`);
