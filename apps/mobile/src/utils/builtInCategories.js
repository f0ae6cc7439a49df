const ALL_TIMES = ["morning", "afternoon", "evening", "night"];
const DAYTIME = ["morning", "afternoon"];
const UNTIL_EVENING = ["morning", "afternoon", "evening"];
const AFTERNOON_AND_EVENING = ["afternoon", "evening"];
const FROM_AFTERNOON = ["afternoon", "evening", "night"];
const FROM_EVENING = ["evening", "night"];

// Keys are stored in databases and backups: never rename or remove one.
export const BUILT_IN_CATEGORIES = [
  ["dinner", "🍝", "medium", "indoor", ["evening"]],
  ["walk", "🌳", "free", "outdoor", ALL_TIMES],
  ["cafe", "☕", "low", "indoor", UNTIL_EVENING],
  ["cinema", "🎬", "medium", "indoor", FROM_AFTERNOON],
  ["picnic", "🧺", "low", "outdoor", DAYTIME],
  ["games", "🎲", "free", "indoor", ALL_TIMES],
  ["brunch", "🥞", "medium", "indoor", DAYTIME],
  ["sunset", "🌅", "free", "outdoor", ["evening"]],
  ["cooking", "🍳", "low", "indoor", UNTIL_EVENING],
  ["liveMusic", "🎸", "high", "either", FROM_EVENING],
  ["hike", "🥾", "free", "outdoor", DAYTIME],
  ["museum", "🏛️", "low", "indoor", DAYTIME],
  ["homeMovie", "🍿", "free", "indoor", FROM_AFTERNOON],
  ["streetFood", "🌮", "low", "outdoor", FROM_AFTERNOON],
  ["spa", "🛁", "high", "indoor", UNTIL_EVENING],
  ["cycling", "🚲", "low", "outdoor", DAYTIME],
  ["karaoke", "🎤", "medium", "indoor", FROM_EVENING],
  ["reading", "📚", "free", "indoor", ALL_TIMES],
  ["market", "🍓", "low", "outdoor", DAYTIME],
  ["drinks", "🍹", "medium", "indoor", FROM_EVENING],
  ["stargazing", "🔭", "free", "outdoor", ["night"]],
  ["dessert", "🍰", "low", "either", FROM_AFTERNOON],
  ["dayTrip", "🚆", "high", "either", ["morning"]],
  ["crafts", "🎨", "low", "indoor", AFTERNOON_AND_EVENING],
  ["workout", "🧘", "free", "either", UNTIL_EVENING],
  ["theater", "🎭", "high", "indoor", AFTERNOON_AND_EVENING],
  ["waterside", "🏖️", "free", "outdoor", DAYTIME],
  ["bowling", "🎳", "medium", "indoor", FROM_AFTERNOON],
  ["photoWalk", "📷", "free", "outdoor", UNTIL_EVENING],
  ["fineDining", "🥂", "high", "indoor", ["evening"]],
  ["homeDance", "💃", "free", "indoor", FROM_EVENING],
  ["themePark", "🎡", "high", "outdoor", DAYTIME],
].map(([builtInKey, emoji, budget, setting, times]) => ({
  builtInKey,
  emoji,
  budget,
  setting,
  times,
}));

export function findBuiltInCategory(builtInKey) {
  return BUILT_IN_CATEGORIES.find((entry) => entry.builtInKey === builtInKey);
}

/** Returns the initial Category rows. An empty `name` selects the translation. */
export function createBuiltInCategories(createdAt) {
  return BUILT_IN_CATEGORIES.map((definition) => ({
    ...definition,
    id: `builtin-${definition.builtInKey}`,
    name: "",
    enabled: true,
    favorite: false,
    blacklisted: false,
    createdAt,
  }));
}
