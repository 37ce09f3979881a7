import type { Page } from "@playwright/test";
import { expect } from "./previewTest";

const OUTPUT_DIRECTORY = "screenshots";
const LAYOUT_DELAY_MS = 350;
const LARGE_FONT_SCALE = 1.3;

/** The insets are those of a phone of that size. */
const DEVICES = [
  { name: "320x568", width: 320, height: 568, insets: { top: 20 } },
  { name: "390x844", width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { name: "430x932", width: 430, height: 932, insets: { top: 59, bottom: 34 } },
  { name: "844x390", width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
];
const DEFAULT_DEVICE = DEVICES[1];

/**
 * Saves the current state as screenshots/<stateName>/<theme>-<size>.png for both themes and every size,
 * and once with large text. The theme setting must be Auto. prepareView runs before each picture.
 */
export async function captureScreen(page: Page, stateName: string, prepareView = async () => {}) {
  const session = await page.context().newCDPSession(page);

  async function applyDevice({ width, height, insets }) {
    await session.send("Emulation.setSafeAreaInsetsOverride", {
      insets: { top: 0, bottom: 0, left: 0, right: 0, ...insets },
    });
    await page.setViewportSize({ width, height });
  }

  async function savePicture(fileName: string) {
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await prepareView();
    return page.screenshot({ path: `${OUTPUT_DIRECTORY}/${stateName}/${fileName}.png` });
  }

  for (const device of DEVICES) {
    await applyDevice(device);
    await page.emulateMedia({ colorScheme: "dark" });
    const nightPicture = await savePicture(`night-${device.name}`);
    expect.soft(await countCoolPixels(page, nightPicture), `${stateName} at ${device.name}`).toBe(0);
    await page.emulateMedia({ colorScheme: "light" });
    await savePicture(`day-${device.name}`);
  }

  await applyDevice(DEFAULT_DEVICE);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  const fontStyle = await page.addStyleTag({ content: await createLargeFontCss(page) });
  await savePicture(`day-${DEFAULT_DEVICE.name}-large-text`);
  await fontStyle.evaluate((element) => element.remove());
}

/** A browser has no system font scale, so this enlarges all text except the dial and the large figures. */
function createLargeFontCss(page: Page) {
  return page.evaluate((scale) => {
    const rules = [...document.querySelectorAll("div[dir], h1, input")].map((element, index) => {
      const [fontSize, lineHeight] = ["fontSize", "lineHeight"].map((key) =>
        parseFloat(getComputedStyle(element)[key]),
      );
      element.setAttribute("data-text-index", String(index));
      const declarations = `font-size: ${fontSize * scale}px !important; line-height: ${lineHeight * scale}px !important`;
      const isScalable = fontSize < 36 && !element.closest("[data-testid=dial-area]");
      return isScalable ? `[data-text-index="${index}"] { ${declarations} }` : "";
    });
    return rules.join("\n");
  }, LARGE_FONT_SCALE);
}

/** Counts the visibly lit pixels that are not amber or red: white, grey, blue and green ones. */
function countCoolPixels(page: Page, png: Buffer) {
  return page.evaluate(async (base64) => {
    const image = await createImageBitmap(await (await fetch(`data:image/png;base64,${base64}`)).blob());
    const context = new OffscreenCanvas(image.width, image.height).getContext("2d");
    context.drawImage(image, 0, 0);
    const { data } = context.getImageData(0, 0, image.width, image.height);
    let pixelCount = 0;
    for (let index = 0; index < data.length; index += 4) {
      const coolChannel = Math.max(data[index + 1], data[index + 2]);
      if (coolChannel > 48 && coolChannel > data[index] * 0.9) pixelCount += 1;
    }
    return pixelCount;
  }, png.toString("base64"));
}
