/** PDF path construction operators. */
export type Path = string;

export interface Rect {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** How far from a corner the control points of a quarter circle lie, per unit of radius. */
const CONTROL_POINT_RATIO = 0.4477;

/** Two decimals are finer than any printer resolves, and never give exponent notation. */
export function roundLength(length: number): number {
  return Math.round(length * 100) / 100;
}

export function createLinePath(x1: number, y1: number, x2: number, y2: number): Path {
  return `${roundLength(x1)} ${roundLength(y1)} m ${roundLength(x2)} ${roundLength(y2)} l `;
}

export function createRoundedRectPath({ x, y, width, height }: Rect, radius: number): Path {
  const inset = radius * CONTROL_POINT_RATIO;
  const right = x + width;
  const bottom = y + height;
  return [
    [x + radius, y, 'm'],
    [right - radius, y, 'l'],
    [right - inset, y, right, y + inset, right, y + radius, 'c'],
    [right, bottom - radius, 'l'],
    [right, bottom - inset, right - inset, bottom, right - radius, bottom, 'c'],
    [x + radius, bottom, 'l'],
    [x + inset, bottom, x, bottom - inset, x, bottom - radius, 'c'],
    [x, y + radius, 'l'],
    [x, y + inset, x + inset, y, x + radius, y, 'c h '],
  ]
    .flat()
    .map((token) => (typeof token === 'number' ? roundLength(token) : token))
    .join(' ');
}

export function createCirclePath(centerX: number, centerY: number, radius: number): Path {
  const diameter = 2 * radius;
  const bounds = { x: centerX - radius, y: centerY - radius, width: diameter, height: diameter };
  return createRoundedRectPath(bounds, radius);
}
