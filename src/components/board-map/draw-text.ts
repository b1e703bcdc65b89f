'worklet';

import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';
import { CHARACTER_WIDTH } from './label-layout';
import type { Vector } from './map-geometry';
import type { MapFont } from './use-map-fonts';

/** From the middle of a capital letter to its baseline, in font sizes. */
const BASELINE_OFFSET = 0.365;

export function measureText(text: string, font: MapFont): number {
  return text.length * CHARACTER_WIDTH * font.size;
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
