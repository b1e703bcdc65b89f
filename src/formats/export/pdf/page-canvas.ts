import type { FontSet } from './font-set';
import { roundLength } from './paths';
import type { Path, Rect } from './paths';
import { CONTENT_LEFT, CONTENT_WIDTH, PAGE_HEIGHT } from './report-theme';
import type { Color, TextStyle } from './report-theme';
import { SYMBOL_SIZE, fillPath, strokePath } from './symbols';
import type { SymbolName } from './symbols';

/**
 * Collects the content stream of one page, with the origin at the top-left corner and Y down.
 * It writes operators as text: pdf-lib's drawing calls allocate an object per operand.
 */
export class PageCanvas {
  private readonly operators = [`1 0 0 -1 0 ${PAGE_HEIGHT} cm`];
  // The graphics state, kept so that an unchanged value is not written again.
  private fillColor = '';
  private fontOperator = '';
  private tracking = 0;

  constructor(private readonly fonts: FontSet) {}

  /** `y` is the baseline. Returns the X at which the text ends. */
  drawText(text: string, x: number, y: number, style: TextStyle): number {
    if (text === '') return x;
    const { font, size, color, tracking = 0 } = style;
    const { runs, width, glyphCount } = this.fonts.shapeText(text, font);
    let operators = `${this.selectFillColor(color)}BT 1 0 0 -1 ${roundLength(x)} ${roundLength(y)} Tm`;
    if (tracking !== this.tracking) operators += ` ${tracking} Tc`;
    this.tracking = tracking;
    for (const { subsetName, codes } of runs) {
      const fontOperator = `/${subsetName} ${size} Tf`;
      if (fontOperator !== this.fontOperator) operators += fontOperator;
      this.fontOperator = fontOperator;
      operators += `<${codes}>Tj`;
    }
    this.operators.push(`${operators} ET`);
    return x + width * size + glyphCount * tracking;
  }

  /** Returns the X at which the text starts. */
  drawRightAlignedText(text: string, right: number, y: number, style: TextStyle): number {
    const x = right - this.fonts.measureText(text, style);
    this.drawText(text, x, y, style);
    return x;
  }

  drawSymbol(name: SymbolName, centerX: number, centerY: number, size: number): void {
    const scale = roundLength(size / SYMBOL_SIZE);
    const offset = (scale * SYMBOL_SIZE) / 2;
    const origin = `${roundLength(centerX - offset)} ${roundLength(centerY - offset)}`;
    this.operators.push(`q ${scale} 0 0 ${scale} ${origin} cm/${name} Do Q`);
  }

  /** Draws a horizontal line across the content area, ending at `bottom`. */
  drawRule(bottom: number, thickness: number, color: Color): void {
    const y = bottom - thickness;
    this.fillRect({ x: CONTENT_LEFT, y, width: CONTENT_WIDTH, height: thickness }, color);
  }

  fillRect({ x, y, width, height }: Rect, color: Color): void {
    this.operators.push(
      `${this.selectFillColor(color)}${roundLength(x)} ${roundLength(y)} ${roundLength(width)} ${roundLength(height)} re f`,
    );
  }

  fillPath(path: Path, color: Color): void {
    this.fillColor = color;
    this.operators.push(fillPath(path, color));
  }

  strokePath(path: Path, color: Color, lineWidth: number): void {
    this.operators.push(strokePath(path, color, lineWidth));
  }

  getContents(): string {
    return this.operators.join('\n');
  }

  private selectFillColor(color: Color): string {
    if (color === this.fillColor) return '';
    this.fillColor = color;
    return `${color} rg `;
  }
}
