import {
  FACE_RADIUS,
  HEART_PATH,
  HEART_RIGHT_HALF_PATH,
  HUB_RADIUS,
  POINTER_PATH,
  RIM_RADIUS,
  createSegmentPath,
  getPointOnCircle,
} from "./shapes.mjs";

const MAGENTA = "#C81CA4";
const VIOLET = "#7C3AED";
const SHADOW = "#3B0764";
const SEGMENT_COLORS = ["#FF5CAD", "#FFD3E9", "#9F6FFF", "#E0D1FF"];
const SEGMENT_COUNT = 8;
const GRADIENT_BAND_COUNT = 256;

export const DEFINITIONS = `<defs>
  <linearGradient id="brand" x2="1" y2="1">
    <stop stop-color="${MAGENTA}"/><stop offset="1" stop-color="${VIOLET}"/>
  </linearGradient>
  <linearGradient id="gold" x2="0" y2="1">
    <stop stop-color="#FFDD66"/><stop offset="1" stop-color="#FFA81F"/>
  </linearGradient>
  <filter id="part-shadow" x="-50%" y="-50%" width="200%" height="200%">
    <feDropShadow dx="0" dy="2.5" stdDeviation="2.5" flood-color="${SHADOW}" flood-opacity="0.3"/>
  </filter>
  <filter id="wheel-shadow" x="-50%" y="-50%" width="200%" height="200%">
    <feDropShadow dx="0" dy="5" stdDeviation="5" flood-color="${SHADOW}" flood-opacity="0.35"/>
  </filter>
</defs>`;

function repeatElement(count, drawElement) {
  return Array.from({ length: count }, (_, index) => drawElement(index)).join(
    "",
  );
}

function drawSegments() {
  return repeatElement(SEGMENT_COUNT, (index) => {
    const path = createSegmentPath(index, SEGMENT_COUNT, FACE_RADIUS);
    return `<path d="${path}" fill="${SEGMENT_COLORS[index % SEGMENT_COLORS.length]}"/>`;
  });
}

function drawPegs(color) {
  const radius = (RIM_RADIUS + FACE_RADIUS) / 2;
  return repeatElement(SEGMENT_COUNT, (index) => {
    const { x, y } = getPointOnCircle(radius, (index + 0.5) / SEGMENT_COUNT);
    return `<circle cx="${x}" cy="${y}" r="2.6" fill="${color}"/>`;
  });
}

function drawWheel({ rim, pegColor }) {
  return `${rim}
    <circle r="${FACE_RADIUS}" fill="white"/>
    ${drawSegments()}
    ${drawPegs(pegColor)}
    <circle r="${HUB_RADIUS}" fill="white" filter="url(#part-shadow)"/>
    <g transform="translate(0 1) scale(1.14)">
      <path d="${HEART_PATH}" fill="#EC2A9B"/>
      <path d="${HEART_RIGHT_HALF_PATH}" fill="${VIOLET}"/>
    </g>
    <path d="${POINTER_PATH}" fill="white" stroke="white" stroke-width="8" filter="url(#part-shadow)"/>
    <path d="${POINTER_PATH}" fill="url(#gold)"/>`;
}

/** Chromium dithers a linearGradient; solid bands compress to a smaller PNG. */
export function drawBackground() {
  const bands = repeatElement(GRADIENT_BAND_COUNT, (index) => {
    const offset = index / GRADIENT_BAND_COUNT;
    const color = `color-mix(in srgb, ${MAGENTA}, ${VIOLET} ${offset * 100}%)`;
    return `<path d="M${2 * offset} 0 h2 v1 H${2 * offset - 1} Z" fill="${color}"/>`;
  });
  return `<svg viewBox="0 0 1 1" shape-rendering="crispEdges">${bands}</svg>`;
}

/** The white rim separates the wheel from the gradient background. */
export function drawWhiteRimMark() {
  return drawWheel({
    rim: `<circle r="${RIM_RADIUS}" fill="white" filter="url(#wheel-shadow)"/>`,
    pegColor: "#D9B8F5",
  });
}

/** The gradient rim is visible on both the light and the dark backdrop. */
export function drawGradientRimMark() {
  return drawWheel({
    rim: `<circle r="${RIM_RADIUS}" fill="url(#brand)"/>`,
    pegColor: "white",
  });
}

/** Android reads only the alpha channel of themed and notification icons. */
export function drawMonochromeMark() {
  // The pointer replaces the segment at index 0.
  const segments = repeatElement(SEGMENT_COUNT - 1, (index) => {
    const path = createSegmentPath(index + 1, SEGMENT_COUNT, 2 * RIM_RADIUS);
    return `<path d="${path}" fill="white" stroke="black" stroke-width="9"/>`;
  });

  return `<mask id="segments">${segments}<circle r="66" fill="black"/></mask>
    <circle r="${RIM_RADIUS}" fill="white" mask="url(#segments)"/>
    <path d="${HEART_PATH}" fill="white" transform="translate(0 2) scale(1.4)"/>
    <path d="${POINTER_PATH}" fill="white" stroke="white" stroke-width="8"/>`;
}
