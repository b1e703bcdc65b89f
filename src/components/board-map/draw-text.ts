import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';
import { MONO_ADVANCE_RATIO } from '../../theme/typography';
import type { Vector } from './map-geometry';
import type { MapFont } from './use-map-fonts';

/** From the middle of a capital letter to its baseline, in font sizes. */
const BASELINE_OFFSET = 0.365;

export function measureText(text: string, font: MapFont): number {
  return text.length * MONO_ADVANCE_RATIO * font.size;
}

/** `start` is the middle of the text's left edge. */
export function drawText(
  canvas: SkCanvas,
  text: string,
  start: Vector,
  paint: SkPaint,
  font: MapFont,
): void {
  canvas.drawText(text, start.x, start.y + BASELINE_OFFSET * font.size, paint, font.face);
}
