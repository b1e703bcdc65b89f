import { formatCount } from '../../domain/text';
import type { Side } from '../../domain/types';
import type { MapDot } from './map-dots';
import type { Marker } from './map-markers';

/** Returns whether the map's font has a glyph for every character of `text`. */
export type GlyphCheck = (text: string) => boolean;

const MAX_NAMED_FAILURE_COUNT = 10;
const MAX_DETAIL_LENGTH = 16;
const MAX_CAPTION_LENGTH = 32;
const REPLACEMENT_CHARACTER = '□';

/** Returns "Board map, top side, 20 points. Failed: TP2, TP11." */
export function describeMap(dots: readonly MapDot[], side: Side): string {
  const shown = dots.filter(({ point }) => point.side === side && point.x !== null);
  const summary = `Board map, ${side} side, ${formatCount(shown.length, 'point')}.`;
  const failed = shown.filter(({ status }) => status === 'fail');
  if (failed.length === 0) return summary;
  const names = failed.slice(0, MAX_NAMED_FAILURE_COUNT).map(({ point }) => point.refDes);
  const remainder = failed.length > names.length ? ` and ${failed.length - names.length} more` : '';
  return `${summary} Failed: ${names.join(', ')}${remainder}.`;
}

/**
 * Skia has no font fallback. A designator keeps the characters that the font has; other text is
 * left out unless it can be drawn whole.
 */
export function toDrawableMarker(marker: Marker, hasGlyphs: GlyphCheck): Marker {
  const { title, signalName, annotation } = marker;
  return {
    ...marker,
    title: hasGlyphs(title) ? title : replaceMissingGlyphs(title, hasGlyphs),
    signalName: hasGlyphs(signalName) ? truncateText(signalName, MAX_DETAIL_LENGTH) : '',
    // A truncated number would be misread.
    annotation: hasGlyphs(annotation) ? annotation : '',
  };
}

/** Returns "SENSOR HUB · TOP", or the side alone when the font cannot draw `boardName`. */
export function formatCaption(boardName: string, side: Side, hasGlyphs: GlyphCheck): string {
  const name = truncateText(boardName.toUpperCase(), MAX_CAPTION_LENGTH);
  return hasGlyphs(name) ? `${name} · ${side.toUpperCase()}` : side.toUpperCase();
}

function replaceMissingGlyphs(text: string, hasGlyphs: GlyphCheck): string {
  return Array.from(text, (character) =>
    hasGlyphs(character) ? character : REPLACEMENT_CHARACTER,
  ).join('');
}

function truncateText(text: string, maxLength: number): string {
  const characters = Array.from(text);
  return characters.length > maxLength ? `${characters.slice(0, maxLength - 1).join('')}…` : text;
}
