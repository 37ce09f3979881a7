/** Four 64 pt buttons, 16 pt apart. */
const MIN_CONTENT_WIDTH_PT = 304;
const MAX_LANDSCAPE_PANEL_WIDTH_PT = 420;
const MARGIN_PT = 16;
/** "10:24:07" is about 3.4 font sizes wide, and it has a little less than half of the content width. */
const FIGURE_SIZE_RATIO = 0.128;
const MAX_FIGURE_SIZE_PT = 54;
const COMPACT_FIGURE_SIZE_PT = 36;
const SHORT_PORTRAIT_HEIGHT_PT = 700;

/** Sizes for everything around the dial: below it in portrait, and beside it in landscape. */
export interface PanelLayout {
  isLandscape: boolean;
  widthPt: number;
  marginPt: number;
  gapPt: number;
  figureSizePt: number;
  /** Of the Start, Pause and Stop row. */
  mainButtonHeightPt: number;
}

/** width and height are those of the safe area. A banner takes its space from the figures and the buttons. */
export function computePanelLayout(
  width: number,
  height: number,
  shortSidePt: number,
  hasBanner: boolean,
): PanelLayout {
  const isLandscape = width > height;
  const landscapeWidthPt = clamp(
    width - shortSidePt,
    MIN_CONTENT_WIDTH_PT + MARGIN_PT,
    MAX_LANDSCAPE_PANEL_WIDTH_PT,
  );
  const widthPt = isLandscape ? landscapeWidthPt : width;
  const marginPt = clamp((widthPt - MIN_CONTENT_WIDTH_PT) / 2, 0, MARGIN_PT);
  const isShortPortrait = !isLandscape && height < SHORT_PORTRAIT_HEIGHT_PT;
  const isCompact = isShortPortrait || hasBanner;
  const figureSizePt = Math.min((widthPt - 2 * marginPt) * FIGURE_SIZE_RATIO, MAX_FIGURE_SIZE_PT);
  return {
    isLandscape,
    widthPt,
    marginPt,
    gapPt: isShortPortrait || isLandscape ? 6 : 16,
    figureSizePt: isCompact ? COMPACT_FIGURE_SIZE_PT : figureSizePt,
    mainButtonHeightPt: isCompact ? 64 : 88,
  };
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}
