import type { Rect } from './paths';

const CELLS_PER_POINT = 2;

/** Records which parts of `area` are taken. A query costs the same however many are. */
export class LabelGrid {
  private readonly columnCount: number;
  private readonly rowCount: number;
  private readonly cells: Uint8Array;

  constructor(private readonly area: Rect) {
    this.columnCount = Math.ceil(area.width * CELLS_PER_POINT);
    this.rowCount = Math.ceil(area.height * CELLS_PER_POINT);
    this.cells = new Uint8Array(this.columnCount * this.rowCount);
  }

  /** `rect` must lie inside the area. */
  occupy(rect: Rect): void {
    const { left, right, top, bottom } = this.getCellRange(rect);
    for (let row = top; row < bottom; row += 1) {
      this.cells.fill(1, row * this.columnCount + left, row * this.columnCount + right);
    }
  }

  /** Returns false for a `rect` that leaves the area. */
  isFree(rect: Rect): boolean {
    const { left, right, top, bottom } = this.getCellRange(rect);
    if (left < 0 || top < 0 || right > this.columnCount || bottom > this.rowCount) return false;
    for (let row = top; row < bottom; row += 1) {
      const rowStart = row * this.columnCount;
      if (this.cells.subarray(rowStart + left, rowStart + right).includes(1)) return false;
    }
    return true;
  }

  private getCellRange(rect: Rect): Record<'left' | 'right' | 'top' | 'bottom', number> {
    const x = rect.x - this.area.x;
    const y = rect.y - this.area.y;
    return {
      left: Math.round(x * CELLS_PER_POINT),
      right: Math.round((x + rect.width) * CELLS_PER_POINT),
      top: Math.round(y * CELLS_PER_POINT),
      bottom: Math.round((y + rect.height) * CELLS_PER_POINT),
    };
  }
}
