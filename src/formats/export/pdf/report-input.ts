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

/** Awaited between the steps of long work, so that the caller can yield to the event loop. */
export type YieldIfDue = () => Promise<void>;

export interface ReportHost {
  /** Returns the bytes of a TrueType font. */
  loadFont: (name: ReportFontName) => Promise<Uint8Array>;
  yieldIfDue: YieldIfDue;
}
