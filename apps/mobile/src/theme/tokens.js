export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { control: 16, card: 22, sheet: 28, pill: 999 };

export const sizes = {
  touchTarget: 44,
  control: 52,
  header: 56,
  contentWidth: 480,
};

export const centeredColumn = {
  width: "100%",
  maxWidth: sizes.contentWidth,
  alignSelf: "center",
};

export const centeredContent = {
  alignItems: "center",
  justifyContent: "center",
};

function createTextStyle(fontSize, lineHeight, fontWeight) {
  return { fontFamily: "Nunito", fontSize, lineHeight, fontWeight };
}

export const typography = {
  counter: createTextStyle(48, 60, "900"),
  hero: createTextStyle(32, 42, "900"),
  title: createTextStyle(22, 29, "900"),
  heading: createTextStyle(18, 24, "900"),
  action: createTextStyle(17, 23, "900"),
  label: createTextStyle(16, 22, "700"),
  body: createTextStyle(16, 23, "600"),
  small: createTextStyle(14, 20, "600"),
  smallLabel: createTextStyle(14, 19, "700"),
  caption: createTextStyle(12, 17, "700"),
  tab: createTextStyle(11, 15, "700"),
};
