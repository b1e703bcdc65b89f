import type { ReportProgress } from '../../domain/progress';

/** Boards, points and readings per batch. A session holds up to 500 points and is a batch alone. */
export const RECORD_BATCH_SIZE = 100;

export function splitIntoBatches<Item>(items: Item[], batchSize = RECORD_BATCH_SIZE): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, batchIndex) =>
    items.slice(batchIndex * batchSize, (batchIndex + 1) * batchSize),
  );
}

/** Calls `inspect` on each item until it returns a value other than null, and returns that value. */
export async function findInBatches<Item, Found>(
  items: Item[],
  batchSize: number,
  report: ReportProgress,
  inspect: (item: Item, index: number) => Found | null,
): Promise<Found | null> {
  let index = 0;
  for (const item of items) {
    const found = inspect(item, index);
    if (found !== null) return found;
    index += 1;
    if (index % batchSize === 0) await report(index / items.length);
  }
  return null;
}
