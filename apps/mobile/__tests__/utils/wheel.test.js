import * as fc from "fast-check";
import { lightTheme } from "@/theme/themes";
import {
  createSegments,
  getColorIndex,
  getPointerIndex,
  getSegmentPath,
  getTargetRotation,
} from "@/utils/wheel";
import { getLabelLayout } from "@/utils/wheelLabels";
import { randomValueArbitrary } from "../support/randomValues";

function buildSegments(favoriteFlags, label = "Café") {
  return createSegments(favoriteFlags.map((favorite) => ({ favorite, label })));
}

function buildGeometry(wheelSize) {
  return { radius: wheelSize / 2 - 11, hubRadius: wheelSize * 0.11 };
}

describe.each([1, 2, 32, 200])("with %i segments", (segmentCount) => {
  const segmentsArbitrary = fc
    .tuple(
      fc.array(fc.boolean(), {
        minLength: segmentCount,
        maxLength: segmentCount,
      }),
      fc.integer({ min: 1, max: 30 }),
    )
    // A CJK ideograph is exactly one font size wide.
    .map(([flags, length]) => buildSegments(flags, "東".repeat(length)));
  const indexArbitrary = fc.nat(segmentCount - 1);

  const spinArbitrary = fc
    .tuple(
      segmentsArbitrary,
      indexArbitrary,
      fc.nat(10_000_000).map((hundredths) => hundredths / 100),
      randomValueArbitrary,
    )
    .map(([segments, winnerIndex, startRotation, randomValue]) => ({
      segments,
      winnerIndex,
      startRotation,
      rotation: getTargetRotation(
        startRotation,
        segments[winnerIndex],
        randomValue,
      ),
    }));

  const layoutArbitrary = fc
    .tuple(
      segmentsArbitrary,
      indexArbitrary,
      fc.integer({ min: 190, max: 480 }),
    )
    .map(([segments, index, wheelSize]) => ({
      label: segments[index].category.label,
      ...buildGeometry(wheelSize),
      ...getLabelLayout(segments[index], index, buildGeometry(wheelSize)),
    }));

  test("the segments cover the circle without gaps", () => {
    fc.assert(
      fc.property(segmentsArbitrary, (segments) => {
        const endAngles = segments.map(({ endAngle }) => endAngle);
        expect(segments.map(({ startAngle }) => startAngle)).toEqual([
          0,
          ...endAngles.slice(0, -1),
        ]);
        expect(endAngles.at(-1)).toBeCloseTo(360, 6);
      }),
    );
  });

  test("the pointer rests inside the winner's segment", () => {
    fc.assert(
      fc.property(spinArbitrary, ({ segments, winnerIndex, rotation }) => {
        // The rotated segment must contain a multiple of 360°, the top.
        const { startAngle, endAngle } = segments[winnerIndex];
        const topAngle = Math.ceil((startAngle + rotation) / 360) * 360;
        expect(startAngle + rotation).toBeLessThan(topAngle - 0.01);
        expect(endAngle + rotation).toBeGreaterThan(topAngle + 0.01);
      }),
    );
  });

  test("getPointerIndex returns the winner at the target rotation", () => {
    fc.assert(
      fc.property(spinArbitrary, ({ segments, winnerIndex, rotation }) => {
        const endAngles = segments.map(({ endAngle }) => endAngle);
        expect(getPointerIndex(endAngles, rotation)).toBe(winnerIndex);
      }),
    );
  });

  test("a spin makes at least three clockwise turns", () => {
    fc.assert(
      fc.property(spinArbitrary, ({ startRotation, rotation }) => {
        expect(rotation - startRotation).toBeGreaterThanOrEqual(3 * 360);
      }),
    );
  });

  test("an emoji stays between the hub and the rim", () => {
    fc.assert(
      fc.property(layoutArbitrary, (layout) => {
        const { emojiStart, emojiBoxSize } = layout;
        const cornerDistance = Math.hypot(
          emojiStart + emojiBoxSize,
          emojiBoxSize / 2,
        );
        expect(emojiStart).toBeGreaterThanOrEqual(layout.hubRadius);
        expect(cornerDistance).toBeLessThanOrEqual(layout.radius);
      }),
    );
  });

  test("a name is hidden or stays between the hub and the emoji", () => {
    fc.assert(
      fc.property(layoutArbitrary, (layout) => {
        const { label, nameEnd, name } = layout;
        if (name === null) return;
        expect(nameEnd).toBeLessThanOrEqual(layout.emojiStart);
        expect(nameEnd - label.length * name.fontSize).toBeGreaterThanOrEqual(
          layout.hubRadius,
        );
      }),
    );
  });
});

test.each([
  ["Café", 2, true],
  ["Café", 20, true],
  ["Café", 200, false],
  ["W".repeat(30), 2, false],
])("the name %s on %i segments is shown: %s", (label, count, isShown) => {
  const [segment] = buildSegments(Array(count).fill(false), label);
  const { name } = getLabelLayout(segment, 0, buildGeometry(340));
  expect(name !== null).toBe(isShown);
});

test("a favorite's segment is three times as wide", () => {
  expect(buildSegments([false, true, false])).toMatchObject([
    { startAngle: 0, endAngle: 72 },
    { startAngle: 72, endAngle: 288 },
    { startAngle: 288, endAngle: 360 },
  ]);
});

test("adjacent segments never share a color on 2 to 200 segments", () => {
  const palette = lightTheme.colors.wheelSegments;
  const collisions = [];
  for (let segmentCount = 2; segmentCount <= 200; segmentCount += 1) {
    const colors = Array.from(
      { length: segmentCount },
      (_, index) => palette[getColorIndex(index, segmentCount, palette.length)],
    );
    expect(colors).not.toContain(undefined);
    if (colors.some((color, index) => color === colors.at(index - 1))) {
      collisions.push(segmentCount);
    }
  }
  expect(collisions).toEqual([]);
});

test("a segment is drawn clockwise from the top", () => {
  expect(getSegmentPath({ startAngle: 30, endAngle: 60 }, 100)).toBe(
    "M0 0L50.00 -86.60A100 100 0 0 1 70.71 -70.71A100 100 0 0 1 86.60 -50.00Z",
  );
});

test("the path of a full circle passes through the bottom", () => {
  expect(getSegmentPath({ startAngle: 0, endAngle: 360 }, 100)).toContain(
    "A100 100 0 0 1 0.00 100.00A",
  );
});
