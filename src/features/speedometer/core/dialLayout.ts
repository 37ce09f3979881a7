/** Two digits of the figure font then span 40% of the screen's shorter side. */
const NUMERAL_SIZE_RATIO = 0.412;

/** The dial is drawn in these units around its centre. The screen's shorter side is 400 of them. */
const UNITS_PER_SHORT_SIDE = 400;

export interface ViewBox {
  x: number;
  y: number;
  width: number;
  height: number;
}

const LABELLED_VIEW_BOX: ViewBox = { x: -200, y: -196, width: 400, height: 340 };
const UNLABELLED_VIEW_BOX: ViewBox = { x: -172, y: -172, width: 344, height: 314 };

export interface DialLayout {
  numeralSizePt: number;
  ptPerUnit: number;
  /** Null where the ring does not fit, and a bar takes its place. */
  viewBox: ViewBox | null;
  hasLabels: boolean;
}

/** The numeral's size depends on the screen alone. Where space is short, the labels go first, then the ring. */
export function computeDialLayout(shortSidePt: number, area: { width: number; height: number }): DialLayout {
  const ptPerUnit = shortSidePt / UNITS_PER_SHORT_SIDE;
  const viewBox = [LABELLED_VIEW_BOX, UNLABELLED_VIEW_BOX].find(
    // Layout rounds to whole pixels, so an exact fit can measure 1 pt short.
    ({ width, height }) => width * ptPerUnit <= area.width + 1 && height * ptPerUnit <= area.height + 1,
  );
  return {
    numeralSizePt: shortSidePt * NUMERAL_SIZE_RATIO,
    ptPerUnit,
    viewBox: viewBox ?? null,
    hasLabels: viewBox === LABELLED_VIEW_BOX,
  };
}
