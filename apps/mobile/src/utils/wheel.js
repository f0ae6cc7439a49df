// Angles are degrees, clockwise from the pointer at the top of the wheel.
import { getWeight } from "./draw";

const FULL_TURN_COUNT = 5;
// The share of a segment, at each edge, where the pointer never stops.
const EDGE_MARGIN = 0.2;

export function createSegments(categories) {
  const totalWeight = categories.reduce(
    (sum, category) => sum + getWeight(category),
    0,
  );
  let endAngle = 0;
  return categories.map((category) => {
    const startAngle = endAngle;
    endAngle += (360 * getWeight(category)) / totalWeight;
    return { category, startAngle, endAngle };
  });
}

/** Adjacent segments, the last and the first included, get different colors. */
export function getColorIndex(segmentIndex, segmentCount, colorCount) {
  const colorIndex = segmentIndex % colorCount;
  const repeatsFirstColor =
    segmentIndex > 0 && segmentIndex === segmentCount - 1 && colorIndex === 0;
  return repeatsFirstColor ? Math.floor(colorCount / 2) : colorIndex;
}

/** Returns the rotation that stops `segment` under the pointer. */
export function getTargetRotation(currentRotation, segment, randomValue) {
  const { startAngle, endAngle } = segment;
  const position = EDGE_MARGIN + randomValue * (1 - 2 * EDGE_MARGIN);
  const stopAngle = startAngle + position * (endAngle - startAngle);
  return (Math.ceil(currentRotation / 360) + FULL_TURN_COUNT) * 360 - stopAngle;
}

/** Returns the index of the segment under the pointer. Runs on the UI thread. */
export function getPointerIndex(endAngles, rotation) {
  "worklet";
  const pointerAngle = (360 - (rotation % 360)) % 360;
  return endAngles.findIndex((endAngle) => pointerAngle < endAngle);
}

export function getPolarPoint(angle, radius) {
  const radians = (angle * Math.PI) / 180;
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

/** Returns SVG path data centered on 0,0. Two arcs, as one cannot span 360°. */
export function getSegmentPath({ startAngle, endAngle }, radius) {
  const [start, middle, end] = [
    startAngle,
    (startAngle + endAngle) / 2,
    endAngle,
  ].map((angle) => {
    const { x, y } = getPolarPoint(angle, radius);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  });
  const arc = `A${radius} ${radius} 0 0 1`;
  return `M0 0L${start}${arc} ${middle}${arc} ${end}Z`;
}
