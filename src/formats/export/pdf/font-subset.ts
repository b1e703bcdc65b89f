import { PDFString } from '@cantoo/pdf-lib';
import type { PDFContext, PDFRef } from '@cantoo/pdf-lib';
import type { Font, Subset } from 'fontkit/core';
import { registerStream } from './byte-stream';

export interface Glyph {
  /** The resource name of the subset that holds the glyph. */
  subsetName: string;
  /** Four hex digits. */
  code: string;
  /** In ems. */
  width: number;
}

/**
 * A `bfchar` section of a CMap holds at most 100 entries. The limit also bounds the time of
 * `Subset.encode`, which cannot yield.
 */
const MAX_GLYPH_COUNT = 100;
const GLYPH_UNITS_PER_EM = 1000;
const SYMBOLIC_FONT_FLAG = 4;

/**
 * Part of a TrueType font, embedded as a composite font (ISO 32000-1, 9.7). pdf-lib's own embedder
 * runs OpenType layout on every string, which would take most of the report's time.
 */
export class FontSubset {
  private readonly subset: Subset;
  private readonly entries: { character: string; glyphId: number; glyph: Glyph }[] = [];

  constructor(
    readonly name: string,
    private readonly font: Font,
  ) {
    this.subset = font.createSubset();
  }

  get isFull(): boolean {
    return this.entries.length === MAX_GLYPH_COUNT;
  }

  /** The font must have `character`, which is one code point. */
  addCharacter(character: string): Glyph {
    const source = this.font.glyphForCodePoint(getCodePoint(character));
    // Codes are not glyph ids: two characters can share a glyph, and each must copy as itself.
    const glyph = {
      subsetName: this.name,
      code: formatHex(this.entries.length + 1),
      width: source.advanceWidth / this.font.unitsPerEm,
    };
    this.entries.push({ character, glyphId: this.subset.includeGlyph(source), glyph });
    return glyph;
  }

  embed(context: PDFContext): PDFRef {
    const { font, entries } = this;
    const scale = GLYPH_UNITS_PER_EM / font.unitsPerEm;
    const { minX, minY, maxX, maxY } = font.bbox;
    const fontName = `${createSubsetTag(this.name)}+${font.postscriptName ?? 'Font'}`;
    const glyphIds = entries.flatMap(({ glyphId }) => [glyphId >> 8, glyphId & 0xff]);
    const descriptor = context.obj({
      Type: 'FontDescriptor',
      FontName: fontName,
      Flags: SYMBOLIC_FONT_FLAG,
      FontBBox: [minX, minY, maxX, maxY].map((coordinate) => coordinate * scale),
      ItalicAngle: 0,
      Ascent: font.ascent * scale,
      Descent: font.descent * scale,
      CapHeight: font.capHeight * scale,
      StemV: 0,
      FontFile2: registerStream(context, this.subset.encode()),
    });
    const cidFont = context.obj({
      Type: 'Font',
      Subtype: 'CIDFontType2',
      BaseFont: fontName,
      CIDSystemInfo: {
        Registry: PDFString.of('Adobe'),
        Ordering: PDFString.of('Identity'),
        Supplement: 0,
      },
      CIDToGIDMap: registerStream(context, Uint8Array.from([0, 0, ...glyphIds])),
      FontDescriptor: context.register(descriptor),
      W: [1, entries.map(({ glyph }) => glyph.width * GLYPH_UNITS_PER_EM)],
    });
    return context.register(
      context.obj({
        Type: 'Font',
        Subtype: 'Type0',
        BaseFont: fontName,
        Encoding: 'Identity-H',
        DescendantFonts: [context.register(cidFont)],
        ToUnicode: registerStream(context, this.createUnicodeMap()),
      }),
    );
  }

  /** Lets a reader search and copy the text. */
  private createUnicodeMap(): string {
    const mappings = this.entries.map(({ character, glyph }) => {
      const codeUnits = character.split('').map((unit) => formatHex(unit.charCodeAt(0)));
      return `<${glyph.code}> <${codeUnits.join('')}>`;
    });
    return [
      '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
      '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
      '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
      '1 begincodespacerange <0000> <FFFF> endcodespacerange',
      `${mappings.length} beginbfchar`,
      ...mappings,
      'endbfchar endcmap CMapName currentdict /CMap defineresource pop end end',
    ].join('\n');
  }
}

export function getCodePoint(character: string): number {
  return character.codePointAt(0) ?? 0;
}

/** Returns at least four upper-case digits. */
export function formatHex(value: number): string {
  return value.toString(16).toUpperCase().padStart(4, '0');
}

/** The name of a subset font starts with six capital letters that are unique in the file. */
function createSubsetTag(subsetName: string): string {
  return subsetName.replace(/\d/g, (digit) => 'GHIJKLMNOP'.charAt(Number(digit))).padStart(6, 'A');
}
