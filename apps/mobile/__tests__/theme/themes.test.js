import { darkTheme, lightTheme } from "@/theme/themes";
import { getContrastRatio } from "../support/contrast";

// A surface lists its layers from the bottom up, separated by " > ".
const BODY_TOKENS = ["text", "muted", "accent", "danger"];
const TEXT_TOKENS_BY_SURFACE = {
  page: BODY_TOKENS,
  "page > accentTint": ["text", "accent"],
  "page > dangerFill": ["danger"],
  "page > card": BODY_TOKENS,
  "page > card > accentTint": ["text", "muted", "accent"],
  "page > card > dangerFill": ["danger"],
  "page > card > successTint": ["success"],
  "page > card > track": ["muted"],
  surface: BODY_TOKENS,
  "surface > accentTint": ["text", "muted", "accent"],
  "surface > dangerFill": ["danger"],
  field: ["text", "muted"],
  actionGradient: ["onAccent"],
  "actionGradient > onAccentShade": ["onAccent"],
  accentFill: ["onAccent"],
  "photo > viewerControl": ["onAccent"],
  wheelSegments: ["wheelInk"],
};
const GRAPHIC_TOKENS_BY_SURFACE = {
  "page > card": ["outline", "star"],
  surface: ["outline", "star"],
  field: ["outline"],
};

function listCases(tokensBySurface) {
  return Object.entries(tokensBySurface).flatMap(([surface, tokens]) =>
    tokens.map((token) => [token, surface]),
  );
}

/** Returns each layer stack that the bottom layer `name` can show. */
function listBaseStacks(colors, name) {
  if (name === "photo") return [["#000000"], ["#FFFFFF"]];
  if (name !== "page") return [colors[name]].flat().map((color) => [color]);
  // Content scrolls across the gradient and its three circles.
  return colors.backdropGradient.flatMap((stop) => [
    [stop],
    [stop, colors.backdropPink],
    [stop, colors.backdropViolet],
    [stop, colors.backdropBlue],
  ]);
}

function getMinimumContrast(colors, token, surface) {
  const [baseName, ...overlayNames] = surface.split(" > ");
  const overlays = overlayNames.map((name) => colors[name]);
  const ratios = listBaseStacks(colors, baseName).map((stack) =>
    getContrastRatio(colors[token], [...stack, ...overlays]),
  );
  return Math.min(...ratios);
}

test.each([
  ["#000000", ["#FFFFFF"], 21],
  ["#767676", ["#FFFFFF"], 4.54],
  ["#FFFFFF", ["#FFFFFF", "rgba(0, 0, 0, 0.6)"], 5.74],
])("the reference ratio of %s on %j is %d", (color, layers, expectedRatio) => {
  expect(getContrastRatio(color, layers)).toBeCloseTo(expectedRatio, 2);
});

test.each(["colors", "shadows"])("both themes define the same %s", (group) => {
  expect(Object.keys(darkTheme[group]).sort()).toEqual(
    Object.keys(lightTheme[group]).sort(),
  );
});

describe.each([
  ["light", lightTheme],
  ["dark", darkTheme],
])("in the %s theme", (_, { colors }) => {
  test.each(listCases(TEXT_TOKENS_BY_SURFACE))(
    "%s text reaches 4.5:1 on %s",
    (token, surface) => {
      const ratio = getMinimumContrast(colors, token, surface);
      expect(ratio).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each(listCases(GRAPHIC_TOKENS_BY_SURFACE))(
    "%s graphics reach 3:1 on %s",
    (token, surface) => {
      const ratio = getMinimumContrast(colors, token, surface);
      expect(ratio).toBeGreaterThanOrEqual(3);
    },
  );
});
