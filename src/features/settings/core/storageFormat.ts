import type { QuantityFormatter } from "../../../core/quantityFormat";

/** Decimal units, as both systems' storage settings use. Each limit is the lowest size that rounds to the next unit. */
export function formatStorageSize(sizeBytes: number, { formatNumber }: QuantityFormatter): string {
  if (sizeBytes < 999_500) return `${formatNumber(sizeBytes / 1e3)} kB`;
  if (sizeBytes < 999_950_000) return `${formatNumber(sizeBytes / 1e6, 1)} MB`;
  return `${formatNumber(sizeBytes / 1e9, 2)} GB`;
}
