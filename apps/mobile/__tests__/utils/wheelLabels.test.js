import { getLabelLayout } from "@/utils/wheelLabels";

const SMALLEST_WHEEL = { radius: 111, hubRadius: 27 };

function getLayout(label, degrees, wheel) {
  const segment = { startAngle: 0, endAngle: degrees, category: { label } };
  return getLabelLayout(segment, 0, wheel);
}

test("a nine-letter name fits a wide segment on the smallest phone", () => {
  expect(getLayout("Cocktails", 40, SMALLEST_WHEEL).name.lines).toEqual([
    "Cocktails",
  ]);
});

test("a long name takes two lines in a wide segment", () => {
  expect(getLayout("Movie at home", 40, SMALLEST_WHEEL).name.lines).toEqual([
    "Movie",
    "at home",
  ]);
});

test("a long name is left out of a narrow segment", () => {
  expect(getLayout("Movie at home", 12, SMALLEST_WHEEL).name).toBeNull();
});

// Each width is the sum of Nunito Bold's advance widths, in font sizes.
test.each([
  ["Am Wasser", 5.46],
  ["Живая музыка", 7.22],
  ["GAME NIGHT", 6.38],
  ["MAMMA MIA", 6.26],
])("the name %j does not extend under the hub", (name, relativeWidth) => {
  // No-break spaces keep the name on the one line that was measured.
  const label = name.replaceAll(" ", "\u00a0");
  const overlaps = [];
  for (let radius = 84; radius <= 229; radius += 1) {
    const hubRadius = (radius + 11) * 0.22;
    const layout = getLayout(label, 90, { radius, hubRadius });
    const nameWidth = relativeWidth * (layout.name?.fontSize ?? 0);
    overlaps.push(hubRadius - (layout.nameEnd - nameWidth));
  }
  expect(Math.max(...overlaps)).toBeLessThanOrEqual(0);
});
