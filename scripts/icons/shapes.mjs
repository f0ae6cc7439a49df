// Coordinates are relative to the wheel's centre, with y pointing down.
export const RIM_RADIUS = 100;
export const FACE_RADIUS = 88;
export const HUB_RADIUS = 51;
export const POINTER_TOP = -117;

export const POINTER_PATH =
  "M0 -113 C10 -113 17 -106 17 -97 C17 -88 9 -78 3 -69.5 Q0 -65.5 -3 -69.5 " +
  "C-9 -78 -17 -88 -17 -97 C-17 -106 -10 -113 0 -113 Z";

const HEART_RIGHT_CURVE =
  "M0 -16 C3 -22 8.5 -26 15.5 -26 C25.5 -26 33 -18.5 33 -8 " +
  "C33 8 17 21 3.5 30 Q1.8 31.2 0 31.2";
const HEART_LEFT_CURVE =
  "Q-1.8 31.2 -3.5 30 C-17 21 -33 8 -33 -8 " +
  "C-33 -18.5 -25.5 -26 -15.5 -26 C-8.5 -26 -3 -22 0 -16";

export const HEART_PATH = `${HEART_RIGHT_CURVE} ${HEART_LEFT_CURVE} Z`;
export const HEART_RIGHT_HALF_PATH = `${HEART_RIGHT_CURVE} Z`;

/** `turnFraction` runs clockwise from 0 at the top to 1. */
export function getPointOnCircle(radius, turnFraction) {
  const angle = 2 * Math.PI * turnFraction;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

/** The segment at index 0 is centred under the pointer. */
export function createSegmentPath(index, segmentCount, radius) {
  const start = getPointOnCircle(radius, (index - 0.5) / segmentCount);
  const end = getPointOnCircle(radius, (index + 0.5) / segmentCount);
  return `M0 0 L${start.x} ${start.y} A${radius} ${radius} 0 0 1 ${end.x} ${end.y} Z`;
}
