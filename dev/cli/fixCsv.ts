import type { Fix } from "../../src/core/fix";

const COLUMNS = ["timestamp_ms", "latitude", "longitude", "altitude_m", "speed_mps", "accuracy_m"];
const DEFAULT_ACCURACY_M = 5;
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

/** Throws an error that names the line of the first malformed row. Empty lines are skipped. */
export function parseFixCsv(text: string): Fix[] {
  const rows = text
    .split(/\r\n?|\n/)
    .map((line, index) => ({ lineNumber: index + 1, cells: line.split(",").map(unquoteCell) }))
    .filter(({ cells }) => cells.some((cell) => cell !== ""));
  const [header, ...dataRows] = rows;
  if (header?.cells.join(",").toLowerCase() !== COLUMNS.join(",")) {
    throw new Error(`line ${header?.lineNumber ?? 1}: expected the header ${COLUMNS.join(",")}`);
  }
  if (dataRows.length === 0) throw new Error(`line ${header.lineNumber + 1}: expected at least one row`);
  return dataRows.map(({ cells, lineNumber }) => parseRow(cells, lineNumber));
}

function unquoteCell(cell: string): string {
  return cell.trim().replace(/^"(.*)"$/, "$1");
}

function parseRow(cells: string[], lineNumber: number): Fix {
  if (cells.length !== COLUMNS.length) {
    throw new Error(`line ${lineNumber}: expected ${COLUMNS.length} cells, found ${cells.length}`);
  }

  function parseNumber(columnIndex: number): number {
    const cell = cells[columnIndex] ?? "";
    if (DECIMAL_PATTERN.test(cell) && Number.isFinite(Number(cell))) return Number(cell);
    throw new Error(
      `line ${lineNumber}: ${COLUMNS[columnIndex]} is ${JSON.stringify(cell)}, expected a number`,
    );
  }

  function parseOptionalNumber(columnIndex: number): number | null {
    return cells[columnIndex] === "" ? null : parseNumber(columnIndex);
  }

  const t = Math.round(parseNumber(0));
  if (Number.isNaN(new Date(t).getTime()))
    throw new Error(`line ${lineNumber}: timestamp_ms ${t} is out of range`);
  const speedMps = parseOptionalNumber(4);
  return {
    t,
    lat: parseNumber(1),
    lon: parseNumber(2),
    mslAltM: parseOptionalNumber(3),
    ellipsoidAltM: null,
    // The adapters report a negative speed as unknown too.
    speedMps: speedMps !== null && speedMps >= 0 ? speedMps : null,
    accuracyM: parseOptionalNumber(5) ?? DEFAULT_ACCURACY_M,
  };
}
