import { readFileSync } from "node:fs";
import path from "node:path";
import { readCity } from "@/utils/cityIndex";
import { createCityIndex, searchCities } from "@/utils/citySearch";
import { LANGUAGES } from "@/utils/languages";

const ASSET_PATH = path.join(__dirname, "../../assets/data/cities.tsv");
const index = createCityIndex(readFileSync(ASSET_PATH, "utf8"));

function findFirstCity(query, language = "en") {
  return searchCities(index, query, language)[0];
}

function findNames(query) {
  return searchCities(index, query, "en").map((city) => city.name);
}

function listCities(language) {
  return index.cityRows.map((_, rowIndex) =>
    readCity(index, rowIndex, language),
  );
}

describe("spellings", () => {
  const QUERIES_BY_CITY = {
    Seoul: ["서울", "서울특별시", "ソウル", "ｿｳﾙ", "首尔", "首爾", " SEOUL "],
    Tokyo: ["東京", "东京", "とうきょう", "도쿄", "Tóquio"],
    Beijing: ["北京", "北京市", "Pékin", "bac kinh"],
    Moscow: ["Москва", "Moskau", "Moscú"],
    Hanoi: ["ha noi", "hanoi", "Hà Nội", "河内"],
    Munich: ["Muenchen", "München", "Munchen"],
    "São Paulo": ["sao paulo", "сан паулу"],
    "New York": ["new york", "纽约", "NYC"],
    "St Louis": ["st louis", "St. Louis", "saint louis"],
    Yongin: ["용인", "용인시"],
    Gimpo: ["김포"],
    "Ho Chi Minh City": ["Sài Gòn", "TP. Hồ Chí Minh"],
    Florence: ["Firenze"],
    Venice: ["ヴェネツィア", "ベネチア"],
    "Saint Petersburg": ["Питер", "st petersburg"],
  };

  describe.each(Object.entries(QUERIES_BY_CITY))("%s", (name, queries) => {
    test.each(queries)("is first for %s", (query) => {
      expect(findFirstCity(query).name).toBe(name);
    });
  });

  test.each(["ㅂ", "부", "붓", "부사"])(
    "lists Busan while %s is being composed",
    (query) => {
      expect(findNames(query)).toContain("Busan");
    },
  );
});

describe("ranking", () => {
  test("puts an exact match before a larger city's prefix", () => {
    expect(findNames("porto").slice(0, 2)).toEqual(["Porto", "Porto Alegre"]);
  });

  test("sorts prefixes by population", () => {
    expect(findNames("shen").slice(0, 2)).toEqual(["Shenzhen", "Shenyang"]);
  });

  test("puts the shown names before prefixes in other languages", () => {
    expect(findNames("san").filter((name) => !/san/i.test(name))).toEqual([]);
  });

  test("ranks an English prefix by population in another language", () => {
    expect(findFirstCity("santia", "ru").name).toBe("Сантьяго");
  });

  test("puts a later word after the prefixes", () => {
    const names = findNames("yor");
    expect(names).toContain("York");
    expect(names.indexOf("New York")).toBeGreaterThan(names.indexOf("York"));
  });

  test("does not match the Vietnamese word for city by prefix", () => {
    expect(findNames("thanh")).not.toContain("Hanoi");
  });

  test("returns 12 distinct cities for a common prefix", () => {
    const ids = searchCities(index, "s", "en").map((city) => city.id);
    expect(ids).toHaveLength(12);
    expect(new Set(ids).size).toBe(12);
  });
});

describe("a region or country in the query", () => {
  test.each([
    ["Paris, France", { name: "Paris", country: "France" }],
    ["Paris,", { name: "Paris", country: "France" }],
    ["London, Kanada", { name: "London", country: "Canada" }],
    ["London, Ontario, Can", { name: "London", country: "Canada" }],
    ["Portland, ME", { name: "Portland", region: "Maine" }],
    ["san jose costa rica", { country: "Costa Rica" }],
    ["경기도 광주", { name: "Gwangju", region: "Gyeonggi-do" }],
  ])("%s selects the city there", (query, expected) => {
    expect(findFirstCity(query)).toMatchObject(expected);
  });

  test("excludes cities elsewhere", () => {
    expect(findNames("Paris, Japan")).toEqual([]);
  });
});

describe("results", () => {
  test("have names in the requested language", () => {
    expect(findFirstCity("munich", "de")).toEqual({
      id: "2867714",
      name: "München",
      region: "Bayern",
      country: "Deutschland",
      lat: 48.14,
      lon: 11.58,
    });
  });

  test("fall back to English where a translation is missing", () => {
    expect(findFirstCity("용인", "ru").name).toBe("Yongin");
  });

  test("use Simplified Chinese", () => {
    expect(findFirstCity("lima", "zh").name).toBe("利马");
  });

  test("omit a region that repeats the city's name", () => {
    expect(findFirstCity("seoul", "ko")).toMatchObject({
      name: "서울",
      region: "",
    });
  });
});

describe("queries without a match", () => {
  test.each(["", " \t\n", ", France", "zzzzqq"])(
    "%j gives no cities",
    (query) => {
      expect(findNames(query)).toEqual([]);
    },
  );

  test.each([
    ".*",
    "^seoul$",
    "[s]eoul",
    "\\",
    "|",
    "seo%",
    "se_ul",
    "' OR 1=1;",
  ])("%s is plain text", (query) => {
    expect(findNames(query)).toEqual([]);
  });
});

describe("the asset", () => {
  test("has over 9,000 cities with unique ids", () => {
    const ids = listCities("en").map((city) => city.id);
    expect(ids.length).toBeGreaterThan(9000);
    expect(new Set(ids).size).toBe(ids.length);
  });

  test("gives every city a name, a country and valid coordinates", () => {
    const isValid = ({ name, country, lat, lon }) =>
      name && country && Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
    expect(listCities("en").filter((city) => !isValid(city))).toEqual([]);
  });

  // Fails when the folding changes and the asset is not rebuilt.
  test.each(LANGUAGES)(
    "has keys for the 500 largest cities' names in %s",
    (language) => {
      const isFound = ({ id, name }) =>
        searchCities(index, name, language).some((city) => city.id === id);
      const largestCities = listCities(language).slice(0, 500);
      expect(largestCities.filter((city) => !isFound(city))).toEqual([]);
    },
  );
});
