import { Skia, useTypeface } from '@shopify/react-native-skia';
import type { SkFont, SkTypeface } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import monoFontSource from '../../../assets/fonts/JetBrainsMono-Medium.ttf';
import { SMALL_FONT_SIZE } from './label-layout';
import type { GlyphCheck } from './map-text';

export interface MapFont {
  face: SkFont;
  size: number;
}

interface MapFonts {
  /** Both are null until the typeface has loaded; the map then draws without text. */
  labelFont: MapFont | null;
  smallFont: MapFont | null;
  hasGlyphs: GlyphCheck;
}

const PRINTABLE_ASCII = /^[ -~]*$/;
const MISSING_GLYPH_ID = 0;

export function useMapFonts(labelFontSize: number): MapFonts {
  const typeface = useTypeface(monoFontSource);
  return useMemo(() => {
    const labelFont = typeface && createFont(typeface, labelFontSize);
    return {
      labelFont,
      smallFont: typeface && createFont(typeface, SMALL_FONT_SIZE),
      hasGlyphs: (text) =>
        PRINTABLE_ASCII.test(text) || !labelFont?.face.getGlyphIDs(text).includes(MISSING_GLYPH_ID),
    };
  }, [typeface, labelFontSize]);
}

function createFont(typeface: SkTypeface, size: number): MapFont {
  const face = Skia.Font(typeface, size);
  // Unrounded advances keep text as wide as the label layout computes it.
  face.setLinearMetrics(true);
  face.setSubpixel(true);
  return { face, size };
}
