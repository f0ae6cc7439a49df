import { getLabelLayout } from "@/utils/wheelLabels";

test("a nine-letter name fits a wide segment on the smallest phone", () => {
  const segment = {
    startAngle: 0,
    endAngle: 40,
    category: { label: "Cocktails" },
  };
  const layout = getLabelLayout(segment, 0, { radius: 111, hubRadius: 27 });
  expect(layout.nameFontSize).toBeGreaterThanOrEqual(9);
});

// Each width is the sum of Nunito Bold's advance widths, in font sizes.
test.each([
  ["Am Wasser", 5.46],
  ["Живая музыка", 7.22],
  ["GAME NIGHT", 6.38],
  ["MAMMA MIA", 6.26],
])("the name %j does not extend under the hub", (label, relativeWidth) => {
  const segment = { startAngle: 0, endAngle: 90, category: { label } };
  const overlaps = [];
  for (let radius = 84; radius <= 229; radius += 1) {
    const hubRadius = (radius + 11) * 0.22;
    const layout = getLabelLayout(segment, 0, { radius, hubRadius });
    const nameWidth = relativeWidth * (layout.nameFontSize ?? 0);
    overlaps.push(hubRadius - (layout.nameEnd - nameWidth));
  }
  expect(Math.max(...overlaps)).toBeLessThanOrEqual(0);
});
