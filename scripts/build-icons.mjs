import { fileURLToPath } from "node:url";
import { chromium } from "@playwright/test";
import { getChromiumLaunchOptions } from "./chromium.mjs";
import {
  DEFINITIONS,
  drawBackground,
  drawGradientRimMark,
  drawMonochromeMark,
  drawWhiteRimMark,
} from "./icons/artwork.mjs";
import { POINTER_TOP, RIM_RADIUS } from "./icons/shapes.mjs";

const OUTPUT_DIRECTORY = new URL(
  "../apps/mobile/assets/images/",
  import.meta.url,
);

function createViewBox(sideLength, centerY = 0) {
  return `${-sideLength / 2} ${centerY - sideLength / 2} ${sideLength} ${sideLength}`;
}

const MARK_HEIGHT = RIM_RADIUS - POINTER_TOP;
const MARK_CENTER_Y = (RIM_RADIUS + POINTER_TOP) / 2;
const TIGHT_VIEW_BOX = createViewBox(MARK_HEIGHT + 6, MARK_CENTER_Y);

// Circular masks are concentric with the wheel, so the pointer sets the diameter.
const ENCLOSING_DIAMETER = -2 * POINTER_TOP;
// An adaptive icon's safe zone is a circle of 66 dp on a 108 dp layer.
const ADAPTIVE_VIEW_BOX = createViewBox((ENCLOSING_DIAMETER * 108) / 64);

const IMAGES = [
  {
    fileName: "icon.png",
    size: 1024,
    background: drawBackground(),
    mark: drawWhiteRimMark(),
    viewBox: createViewBox(268, -4),
  },
  {
    fileName: "adaptive-icon.png",
    size: 432,
    mark: drawWhiteRimMark(),
    viewBox: ADAPTIVE_VIEW_BOX,
  },
  {
    fileName: "adaptive-icon-background.png",
    size: 432,
    background: drawBackground(),
  },
  {
    fileName: "adaptive-icon-monochrome.png",
    size: 432,
    mark: drawMonochromeMark(),
    viewBox: ADAPTIVE_VIEW_BOX,
  },
  { fileName: "splash-icon.png", size: 640, mark: drawGradientRimMark() },
  {
    fileName: "notification-icon.png",
    size: 96,
    mark: drawMonochromeMark(),
    viewBox: createViewBox((MARK_HEIGHT * 24) / 22, MARK_CENTER_Y),
  },
  { fileName: "favicon.png", size: 48, mark: drawGradientRimMark() },
  { fileName: "logo.png", size: 384, mark: drawGradientRimMark() },
];

function createPageHtml({
  size,
  background = "",
  mark = "",
  viewBox = TIGHT_VIEW_BOX,
}) {
  return `<body style="margin: 0">
    <svg width="${size}" height="${size}" style="display: block">
      ${DEFINITIONS}${background}<svg viewBox="${viewBox}">${mark}</svg>
    </svg>
  </body>`;
}

const browser = await chromium.launch(getChromiumLaunchOptions());
try {
  const page = await browser.newPage();
  for (const image of IMAGES) {
    await page.setViewportSize({ width: image.size, height: image.size });
    await page.setContent(createPageHtml(image));
    const png = await page.screenshot({
      path: fileURLToPath(new URL(image.fileName, OUTPUT_DIRECTORY)),
      omitBackground: !image.background,
    });
    console.log(`${image.fileName}: ${Math.ceil(png.length / 1000)} kB`);
  }
} finally {
  await browser.close();
}
