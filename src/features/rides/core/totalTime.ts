import type { QuantityFormatter } from "../../../core/quantityFormat";

/** Short enough for a row of three totals: "34 min", "15.5 h", "1,240 h". */
export function formatTotalTime(
  durationS: number,
  formatNumber: QuantityFormatter["formatNumber"],
): { value: string; unit: string } {
  const minutes = Math.round(durationS / 60);
  if (minutes < 60) return { value: formatNumber(minutes), unit: "min" };
  const hours = minutes / 60;
  return { value: formatNumber(hours, hours < 100 ? 1 : 0), unit: "h" };
}
