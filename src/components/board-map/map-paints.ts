import { PaintStyle, Skia, StrokeCap } from '@shopify/react-native-skia';
import type { SkPaint } from '@shopify/react-native-skia';
import { MAP_COLORS } from '../../theme/colors';
import type { Colors } from '../../theme/colors';

/** The rulers lie outside the board, so they follow the theme. */
export type RulerPaints = Record<'tick' | 'text' | 'badge' | 'badgeText', SkPaint>;

function createFill(color: string, opacity = 1): SkPaint {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(color));
  paint.setAlphaf(opacity);
  return paint;
}

function createStroke(color: string, width: number, opacity = 1): SkPaint {
  const paint = createFill(color, opacity);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  paint.setStrokeCap(StrokeCap.Round);
  return paint;
}

function createDashedStroke(color: string): SkPaint {
  const paint = createStroke(color, 1, 0.8);
  paint.setPathEffect(Skia.PathEffect.MakeDash([2, 4]));
  return paint;
}

/** Shared by every map and by both threads, so they are never modified. */
export const PAINTS = {
  background: createFill(MAP_COLORS.background),
  outline: createStroke(MAP_COLORS.outline, 1.5),
  gridMinor: createStroke(MAP_COLORS.gridMinor, 1),
  gridMajor: createStroke(MAP_COLORS.gridMajor, 1),
  label: createFill(MAP_COLORS.label),
  labelSecondary: createFill(MAP_COLORS.labelSecondary),
  accent: createFill(MAP_COLORS.accent),
  defined: createFill(MAP_COLORS.point),
  pass: createFill(MAP_COLORS.pass),
  fail: createFill(MAP_COLORS.fail),
  recorded: createFill(MAP_COLORS.missing),
  missing: createStroke(MAP_COLORS.missing, 1.4),
  glyph: createStroke(MAP_COLORS.background, 1.9),
  haloFill: createFill(MAP_COLORS.accent, 0.24),
  haloEdge: createStroke(MAP_COLORS.accent, 1, 0.75),
  ring: createStroke(MAP_COLORS.accent, 2),
  ringAroundHalo: createStroke(MAP_COLORS.label, 2),
  cursor: createDashedStroke(MAP_COLORS.accent),
};

export function createRulerPaints(colors: Colors): RulerPaints {
  return {
    tick: createStroke(colors.border, 1, 0.7),
    text: createFill(colors.textTertiary),
    badge: createFill(colors.accent),
    badgeText: createFill(colors.onAccent),
  };
}
