import { join } from "node:path";
import { chromium } from "@playwright/test";
import { chromiumLaunchOptions } from "../chromium";

/** Draws every PNG in assets/. Run it with `npx tsx dev/cli/generateIcons.ts`. */

interface MarkColors {
  dialFill: string;
  dialTrack: string;
  centerLine: string;
}

interface Icon {
  path: string;
  sizePx: number;
  colors: MarkColors;
  /** The dial's outer diameter as a fraction of sizePx. */
  scale: number;
  background?: string;
}

const ASSET_DIRECTORY = join(__dirname, "../../assets");

const BRAND_COLORS: MarkColors = { dialFill: "#22c55e", dialTrack: "#334155", centerLine: "#ffffff" };
const NIGHT_COLORS: MarkColors = { dialFill: "#c8321e", dialTrack: "#4a2c0c", centerLine: "#e08a1e" };
/** The system tints these icons, and reads only their alpha channel. */
const MASK_COLORS: MarkColors = { dialFill: "#ffffff", dialTrack: "#ffffff66", centerLine: "#ffffff" };

/** A launcher shows the central 72 of an adaptive icon's 108 dp, and may mask all but a 66 dp circle. */
const ADAPTIVE_SCALE = 0.48;

const ICONS: Icon[] = [
  { path: "icon.png", sizePx: 1024, colors: BRAND_COLORS, scale: 0.74, background: "#000000" },
  { path: "adaptive-icon.png", sizePx: 1024, colors: BRAND_COLORS, scale: ADAPTIVE_SCALE },
  { path: "monochrome-icon.png", sizePx: 1024, colors: MASK_COLORS, scale: ADAPTIVE_SCALE },
  { path: "notification-icon.png", sizePx: 96, colors: MASK_COLORS, scale: 0.92 },
  { path: "splash-icon.png", sizePx: 1024, colors: BRAND_COLORS, scale: 0.92 },
  { path: "splash-icon-night.png", sizePx: 1024, colors: NIGHT_COLORS, scale: 0.92 },
  // iOS may reject a live activity image that is larger than its slot in the Dynamic Island.
  { path: "liveActivity/dial.png", sizePx: 96, colors: NIGHT_COLORS, scale: 0.96 },
];

// The mark is drawn around the origin, with an outer diameter of 100. Angles are clockwise from the top.
const DIAL_RADIUS = 43;
const DIAL_STROKE_WIDTH = 14;
const DIAL_START_DEG = -135;
const DIAL_FILL_END_DEG = 50;
const DIAL_END_DEG = 135;

/** The top and bottom y of each dash. */
const DASH_RANGES: [number, number][] = [
  [-17, -9],
  [-1, 13],
  [23, 44],
];

function getDialPoint(angleDeg: number): string {
  const angleRad = (angleDeg * Math.PI) / 180;
  return `${DIAL_RADIUS * Math.sin(angleRad)} ${-DIAL_RADIUS * Math.cos(angleRad)}`;
}

/** endDeg must be more than 180° after DIAL_START_DEG, because the path sets the large-arc flag. */
function drawArc(endDeg: number, color: string): string {
  const path = `M ${getDialPoint(DIAL_START_DEG)} A ${DIAL_RADIUS} ${DIAL_RADIUS} 0 1 1 ${getDialPoint(endDeg)}`;
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${DIAL_STROKE_WIDTH}" stroke-linecap="round"/>`;
}

/** A dash widens towards the bottom, as a road marking does in perspective. */
function drawDash([top, bottom]: [number, number], color: string): string {
  const getHalfWidth = (y: number): number => 1.9 + y * 0.07;
  const points = [
    [-getHalfWidth(top), top],
    [getHalfWidth(top), top],
    [getHalfWidth(bottom), bottom],
    [-getHalfWidth(bottom), bottom],
  ];
  return `<polygon points="${points.join(" ")}" fill="${color}" stroke="${color}" stroke-width="3" stroke-linejoin="round"/>`;
}

function drawIcon({ sizePx, colors, scale, background = "transparent" }: Icon): string {
  const viewSize = 100 / scale;
  return `<svg width="${sizePx}" height="${sizePx}" viewBox="${-viewSize / 2} ${-viewSize / 2} ${viewSize} ${viewSize}"
      style="display: block; background: ${background}">
    <g transform="translate(0 2)">
      ${drawArc(DIAL_END_DEG, colors.dialTrack)}
      ${drawArc(DIAL_FILL_END_DEG, colors.dialFill)}
      ${DASH_RANGES.map((range) => drawDash(range, colors.centerLine)).join("")}
    </g>
  </svg>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(chromiumLaunchOptions);
  const page = await browser.newPage();
  for (const icon of ICONS) {
    await page.setViewportSize({ width: icon.sizePx, height: icon.sizePx });
    await page.setContent(`<body style="margin: 0">${drawIcon(icon)}</body>`);
    await page.screenshot({ path: join(ASSET_DIRECTORY, icon.path), omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
