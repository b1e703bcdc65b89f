import { compareSessions } from '../../domain/comparison';
import type { Comparison } from '../../domain/comparison';
import { listMeasuredPoints } from '../../domain/measured-points';
import type { MeasuredPoint } from '../../domain/measured-points';
import { readBaseline } from '../../storage/baseline';
import type { Baseline } from '../../storage/baseline';
import type { Database } from '../../storage/database';
import { countProtectingReferences } from '../../storage/references';
import { readSessionContent } from '../../storage/session-content';
import type { CheckedSession } from '../../storage/session-content';

export interface SessionView {
  content: CheckedSession;
  measuredPoints: MeasuredPoint[];
  baseline: Baseline;
  /** Null without an available baseline. */
  comparison: Comparison | null;
}

export interface SessionDetailData {
  view: SessionView;
  referenceCount: number;
}

export async function readSessionView(
  database: Database,
  sessionId: string,
): Promise<SessionView | null> {
  const content = await readSessionContent(database, sessionId);
  if (!content) return null;
  const baseline = await readBaseline(database, content.session);
  return {
    content,
    measuredPoints: listMeasuredPoints(content),
    baseline,
    comparison: baseline.kind === 'available' ? compareSessions(content, baseline.content) : null,
  };
}

export async function readSessionDetail(
  database: Database,
  sessionId: string,
): Promise<SessionDetailData | null> {
  const view = await readSessionView(database, sessionId);
  if (!view) return null;
  return { view, referenceCount: await countProtectingReferences(database, view.content.session) };
}
