import type { DeliveryNoteLine } from '@/models/deliveryNotes';

export function isUnchecked(line: DeliveryNoteLine): boolean {
  return line.check === 'unchecked';
}

export function isSameLot(left: string, right: string): boolean {
  return left.trim().toLowerCase() === right.trim().toLowerCase();
}

/** Returns the first unchecked line after `lineId`, continuing from the top. */
export function findNextUncheckedLine(lines: DeliveryNoteLine[], lineId: string | undefined) {
  const index = lines.findIndex((line) => line.id === lineId);
  return lines.slice(index + 1).find(isUnchecked) ?? lines.find(isUnchecked);
}

/**
 * Returns the line for a scanned package: the line of its lot, else one that still needs a lot,
 * else any line of its product. Within each group, an unchecked line comes first.
 */
export function findLineForScan(lines: DeliveryNoteLine[], productId: string, lot: string | null) {
  const productLines = lines.filter((line) => line.product_id === productId);
  const candidates = [...productLines.filter(isUnchecked), ...productLines];
  if (!lot) return candidates.at(0);
  return (
    candidates.find((line) => isSameLot(line.lot, lot)) ??
    candidates.find((line) => line.lot === '') ??
    candidates.at(0)
  );
}

export function findAddedLine(oldLines: DeliveryNoteLine[], newLines: DeliveryNoteLine[]) {
  const oldIds = new Set(oldLines.map((line) => line.id));
  return newLines.find((line) => !oldIds.has(line.id));
}
