import { compareCodeUnits, normalizeText } from './text';
import type { TestPoint } from './types';

/** Two designators are the same when their keys are equal. */
export function getDesignatorKey(refDes: string): string {
  return normalizeText(refDes).toUpperCase();
}

/** Natural order: TP2 precedes TP10. */
export function compareDesignators(left: string, right: string): number {
  return compareCodeUnits(getSortKey(left), getSortKey(right));
}

function getSortKey(refDes: string): string {
  return refDes.toUpperCase().replace(/\d+/g, (digits) => digits.padStart(20, '0'));
}

/** Returns a copy in measuring order. `order` may repeat, so the designator breaks ties. */
export function sortPoints(points: readonly TestPoint[]): TestPoint[] {
  return [...points].sort(
    (left, right) => left.order - right.order || compareDesignators(left.refDes, right.refDes),
  );
}

/** Returns the TP designator after the highest one among `points`. */
export function proposeDesignator(points: readonly Pick<TestPoint, 'refDes'>[]): string {
  const numbers = points.map(({ refDes }) =>
    Number(/^TP(\d{1,15})$/.exec(getDesignatorKey(refDes))?.[1] ?? 0),
  );
  return `TP${numbers.reduce((highest, number) => Math.max(highest, number), 0) + 1}`;
}
