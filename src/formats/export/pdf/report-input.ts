import type { YieldIfDue } from '../../../domain/progress';
import type { SessionContent } from '../../../domain/types';

export type TextFontName = 'regular' | 'medium' | 'semiBold' | 'mono' | 'monoMedium';
export type ReportFontName = TextFontName | 'emoji' | 'cjk';

export interface ReportInput {
  /** If it is sealed, the caller has verified it: the report says so. */
  content: SessionContent;
  /** A verified baseline, the user's message for one that cannot be used, or null without one. */
  baseline: SessionContent | string | null;
  exportTime: Date;
}

export interface ReportHost {
  /** Returns the bytes of a TrueType font. */
  loadFont: (name: ReportFontName) => Promise<Uint8Array>;
  yieldIfDue: YieldIfDue;
}
