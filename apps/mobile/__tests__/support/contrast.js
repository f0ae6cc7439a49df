/** Parses "#RRGGBB" or "rgba(r, g, b, a)" into [red, green, blue, alpha]. */
function parseColor(color) {
  return color.startsWith("#")
    ? [...Buffer.from(color.slice(1), "hex"), 1]
    : color.match(/[\d.]+/g).map(Number);
}

function compositeLayers(layers) {
  return layers
    .map(parseColor)
    .reduce(
      (below, layer) =>
        below.map((value, index) => value + (layer[index] - value) * layer[3]),
      [0, 0, 0],
    );
}

function getRelativeLuminance(channels) {
  const [red, green, blue] = channels.map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG 2 ratio. `backgroundLayers` starts with an opaque color. */
export function getContrastRatio(color, backgroundLayers) {
  const luminances = [backgroundLayers, [...backgroundLayers, color]]
    .map(compositeLayers)
    .map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
