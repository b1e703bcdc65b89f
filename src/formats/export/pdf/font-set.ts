import { create, registerFormat } from 'fontkit/core';
import type { Font } from 'fontkit/core';
import { TTFFont } from 'fontkit/formats/TTFFont';
import { FontSubset, formatHex, getCodePoint } from './font-subset';
import type { Glyph } from './font-subset';
import type { ReportFontName, ReportHost, TextFontName } from './report-input';
import type { TextStyle } from './report-theme';

registerFormat(TTFFont);

interface ShapedText {
  /** One run per change of subset. `codes` is hex. */
  runs: { subsetName: string; codes: string }[];
  /** In ems. */
  width: number;
  glyphCount: number;
}

const TEXT_FONT_NAMES: TextFontName[] = ['regular', 'medium', 'semiBold', 'mono', 'monoMedium'];
/** Loaded in this order while characters remain uncovered. The CJK font is 10 MB. */
const ON_DEMAND_FONT_NAMES: ReportFontName[] = ['emoji', 'cjk'];
const FALLBACK_FONT_NAMES: ReportFontName[] = ['regular', 'mono', ...ON_DEMAND_FONT_NAMES];
const NON_ASCII_PATTERN = /[^\0-\x7F]/gu;

/** Loads the text fonts, and those fallback fonts that `userTexts` need. */
export async function loadFontSet(userTexts: string[], host: ReportHost): Promise<FontSet> {
  const fonts = new Map<ReportFontName, Font>();
  for (const name of TEXT_FONT_NAMES) fonts.set(name, await loadFont(name, host));
  const characters = new Set<string>();
  for (const text of userTexts) {
    for (const character of text.match(NON_ASCII_PATTERN) ?? []) characters.add(character);
    await host.yieldIfDue();
  }
  for (const name of ON_DEMAND_FONT_NAMES) {
    if ([...characters].every((character) => findFont(fonts, FALLBACK_FONT_NAMES, character)))
      break;
    fonts.set(name, await loadFont(name, host));
  }
  const fontSet = new FontSet(fonts);
  // fontkit parses a font's tables on first use. This spreads that work over separate steps.
  for (const name of TEXT_FONT_NAMES) {
    fontSet.shapeText(' ', name);
    await host.yieldIfDue();
  }
  return fontSet;
}

async function loadFont(name: ReportFontName, host: ReportHost): Promise<Font> {
  const font = create(await host.loadFont(name));
  if (font.type !== 'TTF') throw new Error(`Font "${name}" has type ${font.type}, expected TTF`);
  await host.yieldIfDue();

  return font;
}

function findFont(
  fonts: Map<ReportFontName, Font>,
  names: ReportFontName[],
  character: string,
): Font | undefined {
  const codePoint = getCodePoint(character);
  // Fonts map some control characters to empty glyphs, which would hide them.
  if (codePoint < 0x20) return undefined;
  return names.map((name) => fonts.get(name)).find((font) => font?.hasGlyphForCodePoint(codePoint));
}

function createCaches<Value>(): Record<TextFontName, Map<string, Value>> {
  return {
    regular: new Map(),
    medium: new Map(),
    semiBold: new Map(),
    mono: new Map(),
    monoMedium: new Map(),
  };
}

/** Maps text to glyphs, one code point at a time: there is no kerning, ligature or bidi. */
export class FontSet {
  readonly subsets: FontSubset[] = [];
  /** Whether a character that no font has was replaced with `[U+XXXX]`. */
  hasEscapedCharacters = false;
  private readonly openSubsets = new Map<Font, FontSubset>();
  private readonly glyphCaches = createCaches<Glyph[]>();
  private readonly textCaches = createCaches<ShapedText>();

  constructor(private readonly fonts: Map<ReportFontName, Font>) {}

  measureText(text: string, { font, size, tracking = 0 }: TextStyle): number {
    const { width, glyphCount } = this.shapeText(text, font);
    return width * size + glyphCount * tracking;
  }

  /** A line break in `text` becomes a space. */
  shapeText(text: string, fontName: TextFontName): ShapedText {
    const cached = this.textCaches[fontName].get(text);
    if (cached) return cached;
    const glyphCache = this.glyphCaches[fontName];
    const shaped: ShapedText = { runs: [], width: 0, glyphCount: 0 };
    let run = { subsetName: '', codes: '' };
    for (const character of text) {
      for (const glyph of glyphCache.get(character) ?? this.createGlyphs(character, fontName)) {
        if (glyph.subsetName !== run.subsetName) {
          run = { subsetName: glyph.subsetName, codes: '' };
          shaped.runs.push(run);
        }
        run.codes += glyph.code;
        shaped.width += glyph.width;
        shaped.glyphCount += 1;
      }
    }
    this.textCaches[fontName].set(text, shaped);
    return shaped;
  }

  private createGlyphs(character: string, fontName: TextFontName): Glyph[] {
    const font = findFont(this.fonts, [fontName, ...FALLBACK_FONT_NAMES], character);
    const glyphCache = this.glyphCaches[fontName];
    const glyphs = font
      ? [this.getOpenSubset(font).addCharacter(character)]
      : Array.from(this.substituteCharacter(character)).flatMap(
          (substitute) => glyphCache.get(substitute) ?? this.createGlyphs(substitute, fontName),
        );
    glyphCache.set(character, glyphs);
    return glyphs;
  }

  private substituteCharacter(character: string): string {
    if (/\s/.test(character)) return ' ';
    this.hasEscapedCharacters = true;
    return `[U+${formatHex(getCodePoint(character))}]`;
  }

  private getOpenSubset(font: Font): FontSubset {
    const openSubset = this.openSubsets.get(font);
    if (openSubset && !openSubset.isFull) return openSubset;
    const subset = new FontSubset(`F${this.subsets.length}`, font);
    this.subsets.push(subset);
    this.openSubsets.set(font, subset);
    return subset;
  }
}
